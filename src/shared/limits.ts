const MEGABYTE = 1024 * 1024;

/** Every stated limit. Input past one is refused quickly; docs/api.md lists them. */
export const limits = {
  jsonBytes: MEGABYTE,
  nameLength: 120,
  lineLength: 500,
  notesLength: 5_000,
  statementLength: 1_000,
  passwordLength: { min: 8, max: 200 },
  pageSize: { usual: 100, max: 1_000 },

  photoBytes: 20 * MEGABYTE,
  /** Anyone can become an applicant, so their share of the disk is small. */
  photosPerDay: { applicant: 50, nurse: 1_000, coordinator: 1_000 },
  photoPixels: 110_000_000,
  /** What a picture may take to decode, where its format cannot be read a few rows at a time. */
  photoDecodingBytes: 200 * MEGABYTE,
  /** Uploads under way in one process, by their stated size. Each counts as at least `least`. */
  uploadingBytes: {
    least: MEGABYTE / 2,
    perAccount: 42 * MEGABYTE,
    applicants: 64 * MEGABYTE,
    staff: 128 * MEGABYTE,
  },
  uploadSilenceSeconds: 60,
  spreadsheetBytes: 10 * MEGABYTE,
  spreadsheetUnpackedBytes: 100 * MEGABYTE,
  spreadsheetRows: 20_000,
  spreadsheetCells: 2_000_000,

  sessionsPerRequest: 400,
  sessionMinutes: { min: 5, max: 1_440 },
  /** Tags in one request for the agenda, which must fit in its address. */
  knownCustomers: 300,
  rangeDays: 100,
  years: { min: 1900, max: 2200 },
  otherBabies: 3,
  babyWeightG: { min: 1_000, max: 8_000 },
  birthWeightG: { min: 300, max: 7_000 },
  babyTempC: { min: 34, max: 42 },
  /** Wide enough for all that a living body has shown. */
  vitals: {
    tempC: { min: 10, max: 47 },
    pulse: { min: 0, max: 350 },
    systolic: { min: 20, max: 370 },
    diastolic: { min: 0, max: 300 },
    spo2: { min: 1, max: 100 },
  },
  observationsPerSession: 200,
  accuracyM: { min: 0, max: 20_000_000 },
  /** A rougher fix would send the next nurse to another alley. */
  pinAccuracyM: 100,

  /** One nurse's held reports. An urgent finding on a session that was hers is taken beyond it. */
  undecidedReports: 100,

  /** One nurse's requests that the office has not answered. */
  openRequests: 100,
  lateMinutes: { min: 1, max: 720 },

  planCustomers: 5_000,
  plansAtOnce: 4,

  /** `anyAccount` is for one address, and leaves room for a mobile carrier's shared one. */
  failedSignIns: { perAddress: 10, perAccount: 100, anyAccount: 300, minutes: 15 },
  waitingSignIns: { perAddress: 200, inAll: 2_000 },
  registrations: { perAddress: 100, minutes: 60 },
  requestsPerMinute: 3_000,
} as const;

/** How long things last, in the unit that each name gives. */
export const lifetimes = {
  signInCodeHours: 72,
  unusedTokenDays: 30,
  idempotencyDays: 90,
  substituteAccessDays: 7,
  fetchedChangeDays: 3,
  unattachedPhotoDays: 30,
  offlineCacheDays: 14,
  sentEntryDays: 7,
  closedRequestDays: 14,
  correctionHours: 24,
  rejectedApplicationDays: 90,
  closedEnquiryDays: 90,
} as const;

/** In đồng. A screen asks before it takes more than `usual`. */
export const moneyLimits = { most: 2_000_000_000, usual: 100_000_000 } as const;

export const payLimits = {
  rate: { min: 0, max: 100_000_000 },
  percent: { min: 0, max: 1_000 },
} as const;
