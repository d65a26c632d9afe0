const dayFirstCache = new Map<string, boolean>();

/** True when `locale` writes the day before the month in a numeric date. */
export function isDayFirstLocale(locale: string): boolean {
  let isDayFirst = dayFirstCache.get(locale);
  if (isDayFirst === undefined) {
    const types = new Intl.DateTimeFormat(locale).formatToParts(0).map((part) => part.type);
    isDayFirst = types.indexOf('day') < types.indexOf('month');
    dayFirstCache.set(locale, isDayFirst);
  }
  return isDayFirst;
}
