import type { Application } from '#types/applications/application';
import { everyWeekday } from '#types/core/fields';
import type { NewNurse } from '#types/nurses/nurse';

/** The applicant's first profile: the district and skills that she applied with, on every day of the week. */
export function nurseFrom(
  { fullName, phone, district, skills }: Application,
  { contractDate, kits }: Pick<NewNurse, 'contractDate' | 'kits'>,
): NewNurse {
  const availableDays = [...everyWeekday];
  return { fullName, phone, districts: [district], skills, availableDays, contractDate, kits };
}
