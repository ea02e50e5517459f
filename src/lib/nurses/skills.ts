import type { Kit, ServiceType } from '#types/sessions/service';
import { distinct } from '../core/collections';

const kitOf: Partial<Record<ServiceType, Kit>> = {
  newborn_bath: 'bathing',
  postpartum_care: 'postpartum',
  duct_clearing: 'duct_clearing',
};

export function kitsLacking(skills: readonly ServiceType[], kits: readonly Kit[]): Kit[] {
  return distinct(skills.map((skill) => kitOf[skill])).filter((kit) => !kits.includes(kit));
}

/** The skills that the office has still to look at, after an edit by the nurse or by the office. */
export function unreviewedSkills(
  unreviewed: readonly ServiceType[],
  edit: { before: readonly ServiceType[]; after: readonly ServiceType[]; byHerself: boolean },
): ServiceType[] {
  return edit.after.filter(
    (skill) => unreviewed.includes(skill) || (edit.byHerself && !edit.before.includes(skill)),
  );
}
