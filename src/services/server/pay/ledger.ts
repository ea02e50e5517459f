import type { SelectQueryBuilder } from 'kysely';
import type { PayEntry } from '#types/pay/payslip';
import { groupBy } from '#lib/core/collections';
import { type Books, carriedIn, changesSince, earliestFirst } from '#lib/pay/ledger';
import type { Tariff } from '#lib/pay/price';
import { addMonths, spanOfMonth } from '#lib/time/month';
import { toIso } from '#lib/time/vietnam-time';
import { inSlices } from '../core/pacing';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import { loadTariff } from './books';
import { earningsOf, NURSES_AT_ONCE } from './earnings';

type Entries = Map<string, PayEntry[]>;

export function selectClosed(db: Db): SelectQueryBuilder<Tables, 'payslips' | 'payMonths', object> {
  return db
    .selectFrom('payslips')
    .innerJoin('payMonths', 'payMonths.closingId', 'payslips.closingId');
}

/** An open month, ready to give any nurse's lines. */
export class OpenMonth {
  private constructor(
    private readonly db: Db,
    private readonly month: string,
    private readonly tariff: Tariff,
    /** The closed month before it, if it is the earliest open one. */
    private readonly follows: string | null,
    readonly marks: readonly Tables['payMarks'][],
  ) {}

  static async load(db: Db, month: string, books: Books): Promise<OpenMonth> {
    const isNext = month === books.nextToClose;
    // The marks come first: whatever changes after this moment leaves one that is not among them.
    const marks = isNext
      ? await db.selectFrom('payMarks').selectAll().where('month', '<=', month).execute()
      : [];
    return new OpenMonth(db, month, await loadTariff(db), isNext ? books.lastClosed : null, marks);
  }

  /** The nurses who have any lines, a few at a time and in the order given. */
  async *entriesOf(nurseIds: readonly string[]): AsyncGenerator<[string, PayEntry[]][], void> {
    const { db, month, tariff } = this;
    for await (const slice of inSlices(nurseIds, NURSES_AT_ONCE)) {
      const earned = await earningsOf(db, tariff, slice, spanOfMonth(month));
      const carried = await this.carriedTo(slice);
      yield slice.flatMap((id): [string, PayEntry[]][] => {
        const entries = [...(carried.get(id) ?? []), ...(earned.get(id) ?? [])];
        return entries.length > 0 ? [[id, earliestFirst(entries)]] : [];
      });
    }
  }

  private async carriedTo(nurseIds: readonly string[]): Promise<Entries> {
    const { db, month, follows } = this;
    const carried: Entries = new Map();
    if (follows === null) return carried;
    const debts = await selectClosed(db)
      .select(['nurseId', 'carriedOut'])
      .where('payMonths.month', '=', follows)
      .where('nurseId', 'in', nurseIds)
      .execute();
    for (const { nurseId, carriedOut } of debts) carried.set(nurseId, carriedIn(month, carriedOut));

    for (const [since, marked] of groupBy(nurseIds, (id) => this.markedSince(id))) {
      if (since > follows) continue;
      for (const [id, changes] of await this.changesOf(marked, since, follows))
        carried.set(id, [...(carried.get(id) ?? []), ...changes]);
    }
    return carried;
  }

  private markedSince(id: string): string {
    return this.marks.reduce(
      (since, { nurseId, month }) => ((nurseId ?? id) === id && month < since ? month : since),
      this.month,
    );
  }

  private async changesOf(nurseIds: string[], since: string, until: string): Promise<Entries> {
    const { db, tariff } = this;
    const span = { start: spanOfMonth(since).start, end: spanOfMonth(until).end };
    const [first, changes] = [toIso(span.start), new Map() as Entries];
    // Several months of several nurses would be a long wait for everyone else.
    const atOnce = addMonths(since, 1) > until ? NURSES_AT_ONCE : 1;
    for await (const slice of inSlices(nurseIds, atOnce)) {
      const payslips = await selectClosed(db)
        .select(['nurseId', 'entries'])
        .where('payMonths.month', '>=', since)
        .where('payMonths.month', '<=', until)
        .where('nurseId', 'in', slice)
        .orderBy('payMonths.month')
        .execute();
      const byNurse = groupBy(payslips, (payslip) => payslip.nurseId);
      for (const [id, fresh] of await earningsOf(db, tariff, slice, span)) {
        const frozen = (byNurse.get(id) ?? []).flatMap(({ entries }) => fromJson(entries));
        changes.set(
          id,
          changesSince(
            frozen.filter(({ at }) => at >= first),
            fresh,
          ),
        );
      }
    }
    return changes;
  }
}
