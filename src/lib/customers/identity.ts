import { hasAccents, spellingOf } from '../text/spelling';
import { fold } from '../text/search';

const TITLE = /^(?:chị|c\.|cô|ms\.?|mrs\.?)\s+(?=\S)/i;

export interface Reachable {
  phone: string;
  contactPhone?: string | null;
}

export function phonesOf({ phone, contactPhone }: Reachable): string[] {
  return contactPhone && contactPhone !== phone ? [phone, contactPhone] : [phone];
}

/** Accents count only where both names have them: "Thuy" may be "Thúy", but "Thủy" is her sister. */
export function isSameName(one: string, other: string): boolean {
  if (one === other) return true;
  const [a = '', b = ''] = [one, other].map((name) => name.normalize().replace(TITLE, ''));
  const [first, second] = [spellingOf(a), spellingOf(b)];
  return hasAccents(a) && hasAccents(b) ? first === second : fold(first) === fold(second);
}
