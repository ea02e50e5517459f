import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { groupBy } from '#lib/core/collections';
import { LICENCE_WARNING_DAYS } from '#lib/nurses/licence';
import { addDays, dayOf, timeAt, toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { fromJson } from '../database/columns';
import { addedSkillsOf } from '../nurses/added-skills';
import { stillToDo } from '../sessions/conditions';

export async function expiringLicences({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('nurses')
    .select(['userId as id', 'fullName', 'phone', 'licenceExpiresOn'])
    .where('licenceExpiresOn', '<=', addDays(dayOf(now), LICENCE_WARNING_DAYS))
    .where('active', '=', 1)
    .$narrowType<{ licenceExpiresOn: string }>()
    .orderBy('licenceExpiresOn')
    .limit(MOST_ROWS)
    .execute();
  return rows.map(({ licenceExpiresOn: expiresOn, ...nurse }) => ({
    kind: 'licence_expiring',
    id: `licence_expiring:${nurse.id}`,
    at: toIso(timeAt(expiresOn)),
    sessionId: null,
    nurse,
    expiresOn,
  }));
}

export async function addedSkills({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('nurses')
    .select(['userId as id', 'fullName', 'phone', 'kits', 'addedSkills', 'skillsAddedAt'])
    .where('skillsAddedAt', 'is not', null)
    .where('active', '=', 1)
    .$narrowType<{ skillsAddedAt: number }>()
    .orderBy('skillsAddedAt')
    .limit(MOST_ROWS)
    .execute();
  if (rows.length === 0) return [];
  const booked = await db
    .selectFrom('sessions')
    .select(['nurseId', 'service', ({ fn }) => fn.countAll<number>().as('count')])
    .where(
      'nurseId',
      'in',
      rows.map(({ id }) => id),
    )
    .where(stillToDo(now))
    .groupBy(['nurseId', 'service'])
    .execute();
  const bookedByNurse = groupBy(booked, ({ nurseId }) => nurseId);

  return rows.map((row) => {
    const { id, fullName, phone } = row;
    const skills = addedSkillsOf(row);
    const inUse = bookedByNurse.get(id)?.filter(({ service }) => skills.includes(service)) ?? [];
    return {
      kind: 'skills_added',
      id: `skills_added:${id}`,
      at: toIso(row.skillsAddedAt),
      sessionId: null,
      nurse: { id, fullName, phone },
      skills,
      kits: fromJson(row.kits),
      visits: inUse.reduce((sum, { count }) => sum + count, 0),
    };
  });
}
