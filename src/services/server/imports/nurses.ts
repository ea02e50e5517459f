import type { IssuedCode } from '#types/imports/import';
import { chunked } from '#lib/core/collections';
import { type NurseEntry, nurseReader } from '#lib/imports/nurse-row';
import { Repeats } from '#lib/imports/repeats';
import type { Row } from '#lib/imports/row';
import { nurseSample } from '#lib/imports/samples';
import { plain } from '#lib/spreadsheets/cells/cell';
import { issueCode } from '../accounts/codes';
import { loadServiceArea } from '../company/service-area';
import type { Context, Work } from '../core/context';
import { inSlices } from '../core/pacing';
import { inTransaction } from '../database/transaction';
import { enrolNurse } from '../nurses/profiles';
import type { Importer, Item, Written } from './importer';

const BATCH_SIZE = 25;
const LOOKED_UP_AT_ONCE = 500;

interface Account {
  id: string;
  fullName: string;
  /** The sign-in number, which the nurse's profile's may differ from. */
  phone: string | null;
  passwordHash: string | null;
  active: 0 | 1;
}

function identityOf(phone: string | null, fullName: string): string {
  return `${phone} ${plain(fullName)}`;
}

/** The nurses who have an entry's name, and its number on their account or their profile. */
async function findAccounts(
  { db }: Work,
  entries: readonly NurseEntry[],
): Promise<Map<NurseEntry, Account>> {
  const phones = entries.map(({ nurse }) => nurse.phone);
  const nurses = db
    .selectFrom('nurses')
    .innerJoin('users', 'users.id', 'nurses.userId')
    .select([
      'id',
      'fullName',
      'users.phone',
      'passwordHash',
      'active',
      'nurses.phone as ownPhone',
    ]);
  const accounts = [
    ...(await nurses.where('nurses.phone', 'in', phones).execute()),
    ...(await nurses.where('users.phone', 'in', phones).execute()),
  ];
  const byIdentity = new Map(
    accounts.flatMap((account) =>
      [account.phone, account.ownPhone].map((phone) => [
        identityOf(phone, account.fullName),
        account,
      ]),
    ),
  );
  return new Map(
    entries.flatMap((entry) => {
      const account = byIdentity.get(identityOf(entry.nurse.phone, entry.nurse.fullName));
      return account ? [[entry, account]] : [];
    }),
  );
}

/** Numbers are not verified, so another account with the nurse's is a clash, never a promotion. */
async function refuseTakenPhones({ db }: Work, entries: readonly NurseEntry[]): Promise<void> {
  for await (const slice of inSlices(entries, LOOKED_UP_AT_ONCE)) {
    const phones = slice.map(({ nurse }) => nurse.phone);
    const users = await db
      .selectFrom('users')
      .select('phone')
      .where('phone', 'in', phones)
      .execute();
    const taken = new Set(users.map((user) => user.phone));
    for (const { row, nurse } of slice)
      if (taken.has(nurse.phone)) row.refuse('phone', 'duplicate');
  }
}

interface ReadyNurse extends NurseEntry, Item {}

async function enrolAll(work: Work, entries: readonly NurseEntry[]): Promise<Written> {
  const accounts = await findAccounts(work, entries);
  const codes: IssuedCode[] = [];
  for (const { nurse } of entries.filter((entry) => !accounts.has(entry))) {
    const { signInCode } = await enrolNurse(work, nurse);
    codes.push({ fullName: nurse.fullName, phone: nurse.phone, signInCode });
  }
  return { created: codes.length, codes };
}

/** `known` gathers the rows of nurses who are there already. */
export async function nurseImporter({
  db,
}: Work): Promise<Importer<ReadyNurse> & { known: NurseEntry[] }> {
  const read = nurseReader(await loadServiceArea(db));
  const known: NurseEntry[] = [];

  async function judge(work: Work, rows: readonly Row[]): Promise<ReadyNurse[]> {
    const repeats = new Repeats<NurseEntry>(({ nurse }) => nurse.phone, 'phone');
    const unknown: NurseEntry[] = [];
    for await (const slice of inSlices(rows, LOOKED_UP_AT_ONCE)) {
      const entries = slice
        .flatMap((row) => read(row) ?? [])
        .filter((entry) => !repeats.isRepeat(entry));
      const accounts = await findAccounts(work, entries);
      for (const entry of entries) (accounts.has(entry) ? known : unknown).push(entry);
    }
    await refuseTakenPhones(work, unknown);
    return unknown
      .filter(({ row }) => row.isGood)
      .map((entry) => ({ ...entry, rows: [entry.row] }));
  }

  return {
    known,
    judge,
    samplesOf: (entry) => [nurseSample(entry)],
    batches: (entries) => chunked(entries, BATCH_SIZE),
    write: enrolAll,
    refuse: ({ row }, { code }) =>
      code === 'duplicate'
        ? row.refuse('phone', code)
        : row.refuse('districts', 'district_not_served'),
  };
}

export async function findWithoutPassword(
  work: Work,
  entries: readonly NurseEntry[],
): Promise<Account[]> {
  const accounts: Account[] = [];
  for await (const slice of inSlices(entries, LOOKED_UP_AT_ONCE))
    accounts.push(...(await findAccounts(work, slice)).values());
  return [...new Map(accounts.map((account) => [account.id, account])).values()].filter(
    ({ active, phone, passwordHash }) => active && phone !== null && passwordHash === null,
  );
}

export async function renewCodes(
  context: Context,
  accounts: readonly Account[],
): Promise<IssuedCode[]> {
  const codes: IssuedCode[] = [];
  for await (const batch of inSlices(accounts, BATCH_SIZE)) {
    const issued = await inTransaction(context.db, async (db) => {
      const fresh: IssuedCode[] = [];
      for (const { id, fullName, phone } of batch)
        fresh.push({
          fullName,
          phone: phone ?? '',
          signInCode: await issueCode({ ...context, db }, id),
        });
      return fresh;
    });
    codes.push(...issued);
  }
  return codes;
}
