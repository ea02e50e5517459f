import type { ServiceType } from '#types/sessions/service';
import { fromJson, toJson } from '../database/columns';
import type { NurseRow } from '../database/tables/nurses';

type Columns = Pick<NurseRow, 'addedSkills' | 'skillsAddedAt'>;

export function addedSkillsOf({ addedSkills }: Pick<Columns, 'addedSkills'>): ServiceType[] {
  return addedSkills ? fromJson(addedSkills) : [];
}

export function addedSkillColumns(row: Columns, skills: ServiceType[], now: number): Columns {
  if (skills.length === 0) return { addedSkills: null, skillsAddedAt: null };
  return { addedSkills: toJson(skills), skillsAddedAt: row.skillsAddedAt ?? now };
}
