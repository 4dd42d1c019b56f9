/** A field, quoted or not, and the separator after it. */
const fieldPattern = /("[^"]*(?:""[^"]*)*"|[^\t\n]*)([\t\n])/g;

/**
 * Spreadsheets quote only a cell that needs it, and some leave a cell's own quotes unescaped.
 * Any other quotes are therefore part of the text.
 */
function unquoteField(field: string): string {
  const content = /^"([^"]*(?:""[^"]*)*)"$/.exec(field)?.[1];
  return content && /["\t\n]/.test(content) ? content.replaceAll('""', '"') : field;
}

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Parses cells as Excel, Numbers and Google Sheets put them on the clipboard. */
export function parseTabSeparatedText(text: string): string[][] {
  const terminatedText = normalizeLineBreaks(text).replace(/\n?$/, '\n');
  const rows: string[][] = [];
  let row: string[] = [];
  for (const [, field = '', separator] of terminatedText.matchAll(fieldPattern)) {
    row.push(unquoteField(field));
    if (separator === '\n') {
      rows.push(row);
      row = [];
    }
  }
  return rows;
}

function quoteField(text: string): string {
  return /^"|[\t\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export function formatTabSeparatedText(rows: string[][]): string {
  return rows.map((row) => row.map(quoteField).join('\t')).join('\n');
}

export function countSeparators(text: string): number {
  return text.split(/[\t\r\n]/).length - 1;
}
