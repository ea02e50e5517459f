import type { SelectQueryBuilder } from 'kysely';
import type { Application, NewApplication } from '#types/applications/application';
import { searchTextOf } from '#lib/text/search';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import { fromJson, toJson } from '../database/columns';
import type { Db } from '../database/database';
import type { ApplicationRow } from '../database/tables/applications';
import type { Tables } from '../database/tables/index';
import { photoUrlOf } from '../photos/attach';

type Answers = Omit<NewApplication, 'degreeImageUrl' | 'honestyConfirmed'>;

export function selectApplications(
  db: Db,
): SelectQueryBuilder<Tables, 'applications', ApplicationRow> {
  return db.selectFrom('applications').selectAll();
}

export async function readApplication({ db }: Work, id: string): Promise<Application> {
  return toApplication(found(await selectApplications(db).where('id', '=', id).executeTakeFirst()));
}

export function toApplication(row: ApplicationRow): Application {
  return {
    ...row,
    degreeImageUrl: photoUrlOf(row.degreePhotoId),
    skills: fromJson(row.skills),
    // None is accepted without it.
    honestyConfirmed: true,
    interviewAt: toIso(row.interviewAt),
    trainingAt: toIso(row.trainingAt),
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
  };
}

export function answerColumns(
  answers: Answers,
): Pick<ApplicationRow, keyof Answers | 'searchText'> {
  return {
    fullName: answers.fullName,
    dob: answers.dob,
    phone: answers.phone,
    district: answers.district,
    qualification: answers.qualification,
    experienceYears: answers.experienceYears,
    skills: toJson(answers.skills),
    statement: answers.statement,
    searchText: searchTextOf(answers.fullName, answers.phone),
  };
}
