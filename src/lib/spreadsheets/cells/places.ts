import { districtAliases, districts, HO_CHI_MINH_CITY } from '#shared/places/districts';
import { formerWards } from '#shared/places/former-wards';
import { provinces } from '#shared/places/provinces';
import { wards } from '#shared/places/wards';
import { distinct, groupBy } from '../../core/collections';
import { isServed, type ServiceArea } from '../../places/service-area';
import { hasAccents, spellingOf } from '../../text/spelling';
import { keyOf, plain, type Reading, readList, Unreadable } from './cell';

export interface Area {
  district: string;
  ward?: string;
}

interface NamedArea extends Area {
  name: string;
}

const DISTRICT_WORD =
  /^(?:quan|district|dist|huyen|thanh pho|thi xa|tp|tx|q|h)(?:[. ]+|(?=\d))| (?:district|city)$/;
const WARD_WORD = /^(?:phuong|xa|thi tran|tt|dac khu|ward|p)(?:[. ]+|(?=\d))| ward$/;

/** "Quận 03", "Q.3" and "3" share one key. */
function districtKey(name: string): string {
  return keyOf(plain(name).replace(DISTRICT_WORD, '')).replace(/^0(?=\d$)/, '');
}

const districtsByKey = groupBy<NamedArea, string>(
  [...districts.values()].flatMap(({ code, name }) =>
    [name, code, ...(districtAliases[code] ?? [])].map((known) => ({
      district: code,
      name: known,
    })),
  ),
  (area) => districtKey(area.name),
);

const wardsByKey = groupBy<NamedArea, string>(
  [
    ...[...wards.values()].flatMap(({ code, name, districts: covered }) =>
      covered.map((district) => ({ district, ward: code, name })),
    ),
    ...formerWards,
  ],
  (area) => keyOf(area.name),
);

const provincesByKey = new Map([
  ...[...provinces].map(([code, name]) => [districtKey(name), code] as const),
  // With the two provinces that joined the city in 2025.
  ...['hcm', 'tphcm', 'hcmc', 'binhduong', 'bariavungtau', 'brvt'].map(
    (key) => [key, HO_CHI_MINH_CITY] as const,
  ),
]);

function provinceOf({ district }: Area): string {
  return districts.get(district)?.province ?? '';
}

/** "Thanh An" and "Thạnh An" are two wards. Written with its accents, a name means only one. */
function spelledAs(name: string, areas: NamedArea[] = []): NamedArea[] {
  const exact = areas.filter((area) => spellingOf(name).endsWith(spellingOf(area.name)));
  return hasAccents(name) && exact.length > 0 ? exact : areas;
}

function wardsNamed(name: string): NamedArea[] {
  const areas =
    wardsByKey.get(keyOf(name)) ?? wardsByKey.get(keyOf(plain(name).replace(WARD_WORD, '')));
  return spelledAs(name, areas);
}

/** A name that a served district and a ward share means the district. */
function areasNamed(name: string, served: ServiceArea): Area[] {
  const asDistrict = spelledAs(name, districtsByKey.get(districtKey(name)));
  return asDistrict.some((area) => isServed(area.district, served))
    ? asDistrict
    : [...asDistrict, ...wardsNamed(name)];
}

/** Numbered wards are gone, and every district had its own "Phường 5". */
function isNumberedWard(name: string): boolean {
  return /^(?:phuong|ward|p)\d+$/.test(keyOf(name));
}

/** The areas that fit every part of "Phường Bàn Cờ, Q.3, TP.HCM". */
function areasFitting(cell: string, served: ServiceArea): Area[] {
  const named = districtsByKey.get(districtKey(cell));
  if (named && /[(]/.test(cell)) return named;
  const parts = cell.split(/[,()]| - /).filter((part) => keyOf(part) !== '');
  const province =
    parts.length > 1 ? provincesByKey.get(districtKey(parts.at(-1) ?? '')) : undefined;
  const [first = [], ...others] = parts
    .slice(0, province ? -1 : undefined)
    .filter((part) => !isNumberedWard(part))
    .map((part) => areasNamed(part, served));
  return first.filter(
    (area) =>
      (!province || provinceOf(area) === province) &&
      others.every((named) => named.some((other) => other.district === area.district)),
  );
}

/** "Q3", "quan 3", "District 3", "Gò Vấp" or a ward's name, new or former, in the area served. */
export function readArea(cell: string, served: ServiceArea): Reading<Area> {
  // A spreadsheet turns the list "1,10" into the number 1.1, whose digits would be District 11.
  if (/^\d+\.\d+$/.test(cell.trim())) return new Unreadable('retyped');
  const anywhere = areasFitting(cell, served);
  const areas = anywhere.filter((area) => isServed(area.district, served));
  const [first] = areas;
  if (!first) return new Unreadable(anywhere.length > 0 ? 'district_not_served' : 'district');

  const codes = distinct(areas.map((area) => area.district));
  if (codes.length > 1) {
    const names = codes.map((code) => writeDistrict(code, served));
    return new Unreadable('ambiguous_district', { names });
  }
  const wardCodes = distinct(areas.flatMap((area) => area.ward ?? []));
  return { district: first.district, ward: wardCodes.length === 1 ? wardCodes[0] : undefined };
}

/** "Q1, Q3, Bình Thạnh" or "Q1 Q3". */
export function readDistricts(cell: string, served: ServiceArea): Reading<string[]> {
  return readList(cell.replace(/(?<=\d) +(?=q)/gi, ','), (item) => {
    const area = readArea(item, served);
    return area instanceof Unreadable ? area : area.district;
  });
}

/** The new ward's code, or null for a former ward, which is not stored. */
export function readWard(cell: string, district: string | undefined): Reading<string | null> {
  if (isNumberedWard(cell) || /^\d{1,2}$/.test(cell)) return null;
  const area = wardsNamed(cell).find((named) => named.district === district);
  return area ? (area.ward ?? null) : new Unreadable('ward');
}

/** The shortest name that fits no other district served. */
export function writeDistrict(code: string, served: ServiceArea): string {
  const { name = code, province = '' } = districts.get(code) ?? {};
  const isClear = (written: string): boolean => {
    const areas = areasFitting(written, served);
    const rivals = areas.filter((area) => area.district !== code);
    return rivals.length < areas.length && !rivals.some((area) => isServed(area.district, served));
  };
  return [name, `${name} (${provinces.get(province)})`].find(isClear) ?? code;
}
