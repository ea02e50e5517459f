import type { NewNurse, NurseChanges, NurseProfile } from '#types/nurses/nurse';
import { changesBetween } from '#lib/core/changes';
import { unreviewedSkills } from '#lib/nurses/skills';
import { sortNameOf } from '#lib/text/names';
import { searchTextOf } from '#lib/text/search';
import { issueCode } from '../accounts/codes';
import { createUser } from '../accounts/users';
import { refuseIfNotServed } from '../company/service-area';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { found, refuseIfStale } from '../core/refusal';
import { customerIdsOf } from '../customers/access';
import { lockingCustomers } from '../customers/lock';
import { fromJson, toFlag, toJson } from '../database/columns';
import type { NurseRow } from '../database/tables/nurses';
import { attachPhoto, detachPhoto, photoUrlOf } from '../photos/attach';
import { addedSkillColumns, addedSkillsOf } from './added-skills';

export function toProfile(row: NurseRow): NurseProfile {
  return {
    userId: row.userId,
    fullName: row.fullName,
    photoUrl: photoUrlOf(row.photoId),
    phone: row.phone,
    districts: fromJson(row.districts),
    skills: fromJson(row.skills),
    availableDays: fromJson(row.availableDays),
    availableHours: row.availableHours ? fromJson(row.availableHours) : null,
    contractDate: row.contractDate,
    kits: fromJson(row.kits),
    licenceNumber: row.licenceNumber,
    licenceExpiresOn: row.licenceExpiresOn,
    active: row.active === 1,
    confirmed: row.confirmed === 1,
    version: row.version,
  };
}

export function nurseColumns(
  nurse: NewNurse,
): Pick<NurseRow, keyof NewNurse | 'searchText' | 'sortName'> {
  return {
    fullName: nurse.fullName,
    phone: nurse.phone,
    districts: toJson(nurse.districts),
    skills: toJson(nurse.skills),
    availableDays: toJson(nurse.availableDays),
    availableHours: nurse.availableHours ? toJson(nurse.availableHours) : null,
    contractDate: nurse.contractDate,
    kits: toJson(nurse.kits),
    licenceNumber: nurse.licenceNumber ?? null,
    licenceExpiresOn: nurse.licenceExpiresOn ?? null,
    searchText: searchTextOf(nurse.fullName, nurse.phone),
    sortName: sortNameOf(nurse.fullName),
  };
}

export async function readProfile({ db }: Work, userId: string): Promise<NurseProfile> {
  return toProfile(
    found(
      await db.selectFrom('nurses').selectAll().where('userId', '=', userId).executeTakeFirst(),
    ),
  );
}

export async function lockNurse({ db }: Work, userId: string): Promise<NurseRow> {
  return found(
    await db
      .selectFrom('nurses')
      .selectAll()
      .where('userId', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** An erased nurse's row stays for her past visits, but can no longer be changed. */
export async function refuseIfErased({ db }: Work, userId: string): Promise<void> {
  found(
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('removedAt', 'is', null)
      .executeTakeFirst(),
  );
}

/**
 * Makes an account a nurse's, after a contract or for someone added directly. A former nurse who
 * is contracted again starts from her new application, and keeps her photo and her past visits.
 */
export async function createProfile(
  work: Work,
  userId: string,
  nurse: NewNurse,
  confirmed: boolean,
): Promise<void> {
  const profile = { ...nurseColumns(nurse), active: toFlag(true), confirmed: toFlag(confirmed) };
  await work.db
    .insertInto('nurses')
    .values({ ...profile, userId })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((former) => ({
        ...profile,
        addedSkills: null,
        skillsAddedAt: null,
        version: former('nurses.version', '+', 1),
      })),
    )
    .execute();
  await work.db
    .updateTable('users')
    .set({ role: 'nurse', name: nurse.fullName })
    .where('id', '=', userId)
    .execute();
  await record(work, { action: 'nurse_added', subjectId: userId });
}

/** A new account and profile, with the code for the nurse's first sign-in. */
export async function enrolNurse(
  work: Work,
  nurse: NewNurse,
): Promise<{ userId: string; signInCode: string }> {
  await refuseIfNotServed(work.db, 'districts', nurse.districts);
  const userId = await createUser(work, { role: 'nurse', phone: nurse.phone });
  await createProfile(work, userId, nurse, true);
  return { userId, signInCode: await issueCode(work, userId) };
}

/** Gives the profile as it was. */
export async function editProfile(
  context: Context,
  userId: string,
  { version, ...edits }: NurseChanges,
): Promise<NurseProfile> {
  const { db, actor } = context;
  const row = await lockNurse(context, userId);
  await refuseIfErased(context, userId);
  refuseIfStale(version, row);
  const before = toProfile(row);
  const after = { ...before, ...edits };
  await refuseIfNotServed(
    db,
    'districts',
    after.districts.filter((code) => !before.districts.includes(code)),
  );

  if (after.fullName !== before.fullName) await lockCustomersNaming(context, userId);

  let { photoId } = row;
  if (after.photoUrl !== before.photoUrl) {
    await detachPhoto(context, photoId);
    photoId =
      after.photoUrl && (await attachPhoto(context, after.photoUrl, { kind: 'nurse', id: userId }));
  }
  const confirmed = toFlag(before.confirmed || actor.id === userId);
  const unreviewed = unreviewedSkills(addedSkillsOf(row), {
    before: before.skills,
    after: after.skills,
    byHerself: actor.id === userId,
  });
  await db
    .updateTable('nurses')
    .set({
      ...nurseColumns(after),
      ...addedSkillColumns(row, unreviewed, context.now),
      photoId,
      confirmed,
      version: row.version + 1,
    })
    .where('userId', '=', userId)
    .execute();
  await db.updateTable('users').set({ name: after.fullName }).where('id', '=', userId).execute();
  await record(context, {
    action: 'nurse_edited',
    subjectId: userId,
    changes: changesBetween(before, edits),
  });
  return before;
}

/** For a change of her name, which phones hold beside her sessions and her customers. */
export async function lockCustomersNaming({ db }: Work, nurseId: string): Promise<void> {
  await lockingCustomers(db, customerIdsOf(nurseId)).clearReturning().execute();
}
