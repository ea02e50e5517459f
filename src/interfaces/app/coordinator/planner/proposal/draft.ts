import { computed, inject, linkedSignal, type Signal } from '@angular/core';
import type { RequestOf } from '#types/contract/operation';
import { proposeCover, proposeFill, refreshPlanRows } from '#types/contract/planner';
import type { Problem } from '#types/core/problem';
import type { CoverPlan, Plan } from '#types/planner/plan';
import {
  type DraftRow,
  refreshed,
  toDraft,
  type Totals,
  totalsOf,
  withRefusal,
  withRivals,
} from '#lib/planner/draft';
import { Api } from '#services/device/api/api';
import { injectLoader, type Loader } from '#interfaces/app/ui/loading/loader';

export type Absence = RequestOf<typeof proposeCover>['body'];
type AnyPlan = Plan & Partial<CoverPlan>;

/** A proposal and the coordinator's edits to it: Cover for an absence, Fill without one. */
export class Draft {
  private readonly api = inject(Api);
  /** A loader asks again on every resume, which must neither search anew nor undo edits. */
  private asked?: { absence: Absence | null; answer: Promise<AnyPlan> };

  readonly plan: Loader<AnyPlan | undefined> = injectLoader(() => this.answerFor(this.absence()));
  private readonly proposed = computed(() => {
    const plan = this.plan.value();
    return plan ? toDraft(plan) : [];
  });
  private readonly state = linkedSignal(this.proposed);

  private readonly touched = computed(() =>
    this.state().filter((row) => row !== this.proposed()[row.index]),
  );

  readonly rows = computed(() => withRivals(this.state(), this.touched()));
  readonly totals: Signal<Totals> = computed(() => totalsOf(this.rows()));
  readonly edited = computed(() => this.touched().some((row) => !row.stale));

  constructor(readonly absence: Signal<Absence | null>) {}

  edit({ index }: DraftRow, changes: Partial<DraftRow>): void {
    this.state.update((rows) =>
      rows.map((row) => (row.index === index ? { ...row, ...changes } : row)),
    );
  }

  /** The rows that it names are read again, so that they can still be given to someone else. */
  async noteRefusal(problem: Problem): Promise<void> {
    this.state.update((rows) => withRefusal(rows, problem));
    const stale = this.state().filter((row) => row.stale && row.choice);
    const asked = stale.map(({ customerId, stamp, visits }) => ({
      customerId,
      stamp,
      sessionIds: visits.map((session) => session.sessionId),
    }));
    const body = { rows: asked, nurseId: this.absence()?.nurseId };
    const { rows } = await this.api.call(refreshPlanRows, { body });
    stale.forEach((row, position) => this.edit(row, refreshed(row, rows[position] ?? null)));
  }

  async proposeAgain(): Promise<void> {
    this.asked = undefined;
    this.plan.set(undefined);
    await this.plan.reload();
  }

  private async answerFor(absence: Absence | null): Promise<AnyPlan> {
    if (this.asked?.absence !== absence) {
      const answer = absence
        ? this.api.call(proposeCover, { body: absence })
        : this.api.call(proposeFill, { body: {} });
      this.asked = { absence, answer };
    }
    try {
      return await this.asked.answer;
    } catch (error) {
      this.asked = undefined;
      throw error;
    }
  }
}
