/** As month and day: New Year, Reunification Day, Labour Day and National Day. */
export const fixedHolidays = {
  '01-01': 'new_year',
  '04-30': 'reunification',
  '05-01': 'labour',
  '09-02': 'national',
} as const;

export const cultureDay = { date: '11-24', firstYear: 2026 };

/** By year: the first day of Tết and Hùng Kings' day, as month and day in UTC+7. */
export const lunarHolidays: Readonly<Record<number, { tet: string; hungKings: string }>> = {
  2026: { tet: '02-17', hungKings: '04-26' },
  2027: { tet: '02-06', hungKings: '04-16' },
  2028: { tet: '01-26', hungKings: '04-04' },
  2029: { tet: '02-13', hungKings: '04-23' },
  2030: { tet: '02-02', hungKings: '04-12' },
  2031: { tet: '01-23', hungKings: '04-01' },
  2032: { tet: '02-11', hungKings: '04-19' },
  2033: { tet: '01-31', hungKings: '04-09' },
  2034: { tet: '02-19', hungKings: '04-28' },
  2035: { tet: '02-08', hungKings: '04-17' },
};
