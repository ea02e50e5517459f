/** A note's sentences, without their full stops. */
function sentencesOf(note: string): string[] {
  return note.split(/[.\n]/).map((sentence) => sentence.trim());
}

export function hasPhrase(note: string, phrase: string): boolean {
  return sentencesOf(note).includes(phrase.replace(/\.$/, ''));
}

/** Adds a ready phrase as a sentence of its own, or takes it out. Typed text stays as it is. */
export function togglePhrase(note: string, phrase: string): string {
  if (hasPhrase(note, phrase)) {
    const parts = note.split(/(?<=[.\n])/);
    return parts
      .filter((part) => !hasPhrase(part, phrase))
      .join('')
      .trim();
  }
  const typed = note.trimEnd();
  if (!typed) return phrase;
  return `${typed}${typed.endsWith('.') ? '' : '.'} ${phrase}`;
}
