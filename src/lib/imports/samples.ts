import type { SampleRow } from '#types/imports/import';
import { allBabies } from '../customers/babies';
import { detailsOf } from '../customers/details';
import { type CustomerPlan, detailsFrom } from './customer-plan';
import type { NurseEntry } from './nurse-row';

// Rows as they will be stored, for the preview.

export function customerSamples({ known, additions }: CustomerPlan): SampleRow[] {
  const details = detailsOf(known?.details ?? detailsFrom(additions));
  return additions.map(({ row, customer, packages, money, nurse }) => {
    const listed = packages.map((plan) => ({ ...plan, weekdays: [...plan.weekdays] }));
    return {
      sheet: row.sheet.name,
      row: row.number,
      name: details.motherName,
      phone: details.phone,
      districts: [details.district],
      services: packages.length > 0 ? packages.map(({ service }) => service) : [customer.service],
      customer: known ? undefined : { ...details, babies: allBabies(details) },
      visits: listed[0],
      packages: listed,
      money,
      nurseName: nurse?.fullName,
    };
  });
}

export function nurseSample({ row, nurse }: NurseEntry): SampleRow {
  const { fullName, skills, ...rest } = nurse;
  return { ...rest, sheet: row.sheet.name, row: row.number, name: fullName, services: skills };
}
