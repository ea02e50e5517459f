/** Excel's dates count days from here. */
export const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);

export const LAST_EXCEL_ROW = 1_048_576;
