/**
 * The public holidays with a fixed date, as month and day: New Year, Reunification Day, Labour Day
 * and National Day. Tết and the other moving ones are known from the company's closures.
 */
export const fixedHolidays: readonly string[] = ['01-01', '04-30', '05-01', '09-02'];
