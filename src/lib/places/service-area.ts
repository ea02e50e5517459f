import { districts } from '#shared/places/districts';

/** The codes of the provinces that are served whole, and of the districts picked in the others. */
export type ServiceArea = readonly string[];

/** A province in which no district is picked is served whole. */
export function serviceAreaOf(company: {
  provinces: readonly string[];
  districts: readonly string[];
}): ServiceArea {
  return company.provinces.flatMap((province) => {
    const picked = company.districts.filter((code) => districts.get(code)?.province === province);
    return picked.length > 0 ? picked : province;
  });
}

export function isServed(district: string, served: ServiceArea): boolean {
  return served.includes(district) || served.includes(districts.get(district)?.province ?? '');
}
