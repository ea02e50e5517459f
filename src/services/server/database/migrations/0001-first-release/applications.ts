import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createApplicationTables(db: Db): Promise<void> {
  await createTable(db, 'applications', {
    id: 'text primary key',
    userId: 'text not null references users (id)',
    fullName: 'text not null',
    dob: 'text not null',
    phone: 'text not null',
    district: 'text not null',
    qualification: 'text not null',
    degreePhotoId: 'text',
    experienceYears: 'double precision not null',
    skills: 'text not null',
    statement: 'text not null',
    status: 'text not null',
    interviewMode: 'text',
    interviewAt: 'bigint',
    interviewLocation: 'text',
    rejectReason: 'text',
    contractedAt: 'bigint',
    searchText: 'text not null',
    version: 'integer not null default 1',
    createdAt: 'bigint not null',
    updatedAt: 'bigint not null',
  });
  await createIndex(db, 'applications', ['userId', 'createdAt']);
  await createIndex(db, 'applications', ['status', 'createdAt', 'id']);
  await createIndex(db, 'applications', ['createdAt', 'id']);
  await createIndex(db, 'applications', ['userId'], {
    unique: true,
    where: `status <> 'rejected'`,
  });
}
