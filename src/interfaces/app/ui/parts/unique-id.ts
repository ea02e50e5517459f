let count = 0;

/** For tying a label to its element. Pages stay in the document behind one another. */
export function uniqueId(prefix: string): string {
  return `${prefix}-${++count}`;
}
