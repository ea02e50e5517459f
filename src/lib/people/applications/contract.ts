import { everyWeekday } from '#types/fields';
import type { Application } from '#types/people/application';
import type { NewNurse } from '#types/people/nurse';

/** Her first profile: the district and skills that she applied with, on every day of the week. */
export function nurseFrom(
  { fullName, phone, district, skills }: Application,
  { contractDate, kits }: Pick<NewNurse, 'contractDate' | 'kits'>,
): NewNurse {
  const availableDays = [...everyWeekday];
  return { fullName, phone, districts: [district], skills, availableDays, contractDate, kits };
}
