/** "7KQ2M-X9D4A": in halves, to be read aloud. */
export function formatSignInCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
