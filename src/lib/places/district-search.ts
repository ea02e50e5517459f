import {
  type District,
  districtAliases,
  districts,
  HO_CHI_MINH_CITY,
} from '#shared/places/districts';
import { formerWards } from '#shared/places/former-wards';
import { type Ward, wards } from '#shared/places/wards';
import { fold } from '../text/search';

const MAX_WARD_MATCHES = 30;
/** Lower codes are Bình Dương's and Bà Rịa–Vũng Tàu's, which joined the city in 2025. */
const FIRST_CITY_CODE = '760';
const byName = new Intl.Collator('vi', { numeric: true });

export interface DistrictMatch {
  district: District;
  /** The ward whose name matched. */
  ward?: Ward;
  /** The older name that matched, such as "Quận 2" or the former ward "Thảo Điền". */
  alias?: string;
}

/** The districts of the given provinces, found by their own name, an older one or a ward's. */
export function searchDistricts(
  query: string,
  provinces: readonly string[],
  isOffered: (code: string) => boolean = () => true,
): DistrictMatch[] {
  const served = [...districts.values()]
    .filter((district) => provinces.includes(district.province) && isOffered(district.code))
    .sort(
      (a, b) => orderOf(a, provinces) - orderOf(b, provinces) || byName.compare(a.name, b.name),
    );
  const words = wordsOf(query);
  if (words.length === 0) return served.map((district) => ({ district }));

  const byOwnName = served.flatMap((district): DistrictMatch[] => {
    if (matches(district.name, words)) return [{ district }];
    const alias = districtAliases[district.code]?.find((name) => matches(name, words));
    return alias ? [{ district, alias }] : [];
  });
  const found = [...byOwnName, ...searchWards(words, served)];
  return [...found, ...searchFormerWards(words, served, found)];
}

/** Province by province. Numbered districts come first, and those that joined the city last. */
function orderOf(district: District, provinces: readonly string[]): number {
  const joinedLater = district.province === HO_CHI_MINH_CITY && district.code < FIRST_CITY_CODE;
  const rank = /\d/.test(district.name) ? 0 : joinedLater ? 2 : 1;
  return provinces.indexOf(district.province) * 3 + rank;
}

function searchWards(words: string[], served: District[]): DistrictMatch[] {
  const servedByCode = new Map(served.map((district) => [district.code, district]));
  return [...wards.values()]
    .flatMap((ward) =>
      ward.districts.flatMap((code) => {
        const district = servedByCode.get(code);
        return district && matches(ward.name, words) ? [{ district, ward }] : [];
      }),
    )
    .slice(0, MAX_WARD_MATCHES);
}

/** Leaves out a former ward whose name lives on in the same district. */
function searchFormerWards(
  words: string[],
  served: District[],
  found: DistrictMatch[],
): DistrictMatch[] {
  return formerWards
    .filter(({ name }) => matches(name, words))
    .flatMap(({ name, district: code }) => {
      const district = served.find((candidate) => candidate.code === code);
      const livesOn = found.some(
        (match) => match.district === district && fold(match.ward?.name ?? '') === fold(name),
      );
      return district && !livesOn ? [{ district, alias: name }] : [];
    })
    .slice(0, MAX_WARD_MATCHES);
}

/** "Q.3", "q3" and "District 3" all mean Quận 3; a leading "Phường" or "Huyện" says nothing. */
function wordsOf(query: string): string[] {
  return fold(query)
    .trim()
    .replace(/^(?:q|quan|district)\.?\s*0?(?=\d)/, 'quan ')
    .replace(/^(?:(?:phuong|xa|thi tran|huyen|quan)\s+|(?:p|q|tp)[.\s]\s*)(?=\p{L})/u, '')
    .split(/[\s,.]+/)
    .filter(Boolean);
}

function matches(name: string, words: string[]): boolean {
  const nameWords = fold(name).split(/\s+/);
  return words.every((word) => nameWords.some((nameWord) => nameWord.startsWith(word)));
}
