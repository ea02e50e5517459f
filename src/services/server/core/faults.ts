import type { Work } from './context';

// The faults for which Today has words of their own.
export const BACKUP_JOB = 'daily-backup';
export const PUSH_DELIVERY = 'push-delivery';

export async function noteFault({ db, now }: Work, name: string, code: string): Promise<void> {
  await db
    .insertInto('faults')
    .values({ name, code, count: 1, firstAt: now, lastAt: now })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet((fault) => ({ code, lastAt: now, count: fault('faults.count', '+', 1) })),
    )
    .execute();
}

export async function clearFault({ db }: Pick<Work, 'db'>, name: string): Promise<void> {
  await db.deleteFrom('faults').where('name', '=', name).execute();
}
