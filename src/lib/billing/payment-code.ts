/** No two of these look alike, and 23 is prime, so the check catches any one slip or swap. */
const ALPHABET = '234679ACDEFHJKMNPRTVWXY';
const LENGTH = 9;
const RANDOM_DIGITS_OF_ID = 12;

function checkCharacterOf(body: string): string {
  let sum = 0;
  for (let index = 0; index < body.length; index++)
    sum += (index + 1) * ALPHABET.indexOf(body.charAt(index));
  return ALPHABET.charAt(sum % ALPHABET.length);
}

/**
 * What a family writes in a transfer. It comes from the random end of the customer's id, so it says
 * nothing of her and outlives a restore. Two customers may share one, once in 78 billion pairs.
 */
export function paymentCodeOf(customerId: string): string {
  let rest = parseInt(customerId.slice(-RANDOM_DIGITS_OF_ID), 16);
  let body = '';
  while (body.length < LENGTH - 1) {
    body += ALPHABET.charAt(rest % ALPHABET.length);
    rest = Math.floor(rest / ALPHABET.length);
  }
  return body + checkCharacterOf(body);
}

const RUNS = new RegExp(`[${ALPHABET}]{${LENGTH},}`, 'g');

/** All that could be a code in a transfer's message. Banks add prefixes, change case and add spaces. */
export function paymentCodesIn(message: string): string[] {
  const codes = new Set<string>();
  for (const [run] of message
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .matchAll(RUNS)) {
    for (let end = LENGTH; end <= run.length; end++) {
      const code = run.slice(end - LENGTH, end);
      if (code.endsWith(checkCharacterOf(code.slice(0, -1)))) codes.add(code);
    }
  }
  return [...codes];
}
