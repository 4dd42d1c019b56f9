const sign = '[-+−–]?';
const currency = '[$€£¥₹₩₽₺₴₪₦₱₫฿]';
/** Groups of two digits cover the Indian 1,23,456. */
const groupedInteger = String.raw`\d{1,3}(?:[,.'’\s]\d{2,3})*[,.'’\s]\d{3}`;
const decimal = String.raw`(?:(?:${groupedInteger}|\d+)(?:[.,]\d*)?|[.,]\d+)`;
const magnitude = String.raw`(?:e${sign}\d+|[km])?`;
const numberPattern = new RegExp(
  String.raw`^${sign}(?:${currency}\s?${sign})?${decimal}${magnitude}(?:\s?(?:%|${currency}))?$`,
  'i',
);

/** Recognizes a number as people type it, such as "1.234,50 €", "45%" or the accountant's "(120)". */
export function isNumericText(text: string): boolean {
  return numberPattern.test(text.trim().replace(/^\((.*)\)$/, '$1'));
}
