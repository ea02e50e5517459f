// What a spreadsheet, or a wrong encoding, does to text.

/** UTF-8 that was opened as Windows-1252: "Nguyễn" becomes "Nguyá»…n". */
const MISDECODED = /á[º»]|Ã[\u00A0-\u00BF]|Ä[\u0090‘ƒ]|Æ[°¡]/;
/** Of text that was copied from a terminal. */
const COLOUR_CODE = '\u001B[';
const LOST_LETTER = /\?\p{L}|\p{L}\?\?+\p{L}/u;
const LINK = /\S+[./]\S+\?\S*/g;

const RETYPED = [
  /^\d{4}-\d\d-\d\d(?: \d\d:\d\d)?$/,
  /^\d{1,2}\/\d{1,2}\/\d{4}$/,
  /^(?:\d{1,2}-(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|thg ?\d+)|[a-z]{3}-\d\d)$/i,
  /^(?:\d\d:\d\d|4\d{4}|\d+\.\d+(?:e\+?\d+)?|true|false)$/i,
];

/** Bytes that are not text in the file's encoding arrive as U+FFFD, as NUL or as other letters. */
export function isUndecodable(cell: string): boolean {
  return /[\uFFFD\0]/.test(cell) || cell.includes(COLOUR_CODE) || MISDECODED.test(cell);
}

/** Saving as ANSI turns each letter that it lacks into a question mark: "Nguy?n Th? Hà". */
export function hasLostLetters(cell: string): boolean {
  return cell.includes('?') && LOST_LETTER.test(cell.replace(LINK, ''));
}

/** A name or an address that is now a date or a number, as the house number "4/2" becomes. */
export function isRetyped(cell: string): boolean {
  return RETYPED.some((pattern) => pattern.test(cell));
}

/** What Excel shows for a formula that failed, or for a value too wide for its column. */
export function isFormulaError(cell: string): boolean {
  return /^#(?:N\/A|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERR|ERROR)!|NAME\?|#{3,})$/.test(cell);
}
