const context = { now: Date.parse('2027-03-19T17:00Z'), timezone: 'UTC', uses24HourClock: true };

/** Loads `formatLocalTime` with empty caches on a runtime that rejects `unsupportedTimezone`. */
function loadFormatter(unsupportedTimezone) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === unsupportedTimezone) {
      throw new RangeError(`unsupported timeZone: timeZone=${options.timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  });
  jest.resetModules();
  return jest.requireActual('./formatTime').formatLocalTime;
}

afterEach(() => jest.restoreAllMocks());

describe('timezone aliases', () => {
  it.each([
    ['Asia/Kolkata', '22:30 in Kolkata'],
    ['Asia/Calcutta', '22:30 in Kolkata'],
    ['Europe/Kyiv', '19:00 in Kyiv'],
    ['America/Ciudad_Juarez', '11:00 in Ciudad Juárez'],
  ])('shows %s on a runtime that rejects that name', (timezone, expected) => {
    expect(loadFormatter(timezone)(timezone, context)).toBe(expected);
  });

  it('shows a zone without an equivalent as UTC', () => {
    expect(loadFormatter('Mars/Olympus')('Mars/Olympus', context)).toBe('17:00 in UTC');
  });
});
