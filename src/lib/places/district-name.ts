import type { Language } from '#types/accounts/account';
import { districts } from '#shared/places/districts';

/** "Quận 3" or "District 3"; "Bình Thạnh" in both languages. */
export function districtName(code: string, language: Language): string {
  const name = districts.get(code)?.name ?? '';
  return language === 'en' ? name.replace(/^Quận (?=\d)/, 'District ') : name;
}
