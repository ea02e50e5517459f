import { computed, inject, linkedSignal, type Signal } from '@angular/core';
import type { RequestOf } from '#types/contract/operation';
import { proposeCover, proposeFill } from '#types/contract/planner';
import type { Problem } from '#types/core/problem';
import type { CoverPlan, Plan } from '#types/planner/plan';
import { type DraftRow, toDraft, type Totals, totalsOf, withRefusal } from '#lib/planner/draft';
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

  readonly rows = this.state.asReadonly();
  readonly totals: Signal<Totals> = computed(() => totalsOf(this.rows()));
  readonly edited = computed(() =>
    this.rows().some((row) => !row.stale && row !== this.proposed()[row.index]),
  );

  constructor(readonly absence: Signal<Absence | null>) {}

  edit({ index }: DraftRow, changes: Partial<DraftRow>): void {
    this.state.update((rows) =>
      rows.map((row) => (row.index === index ? { ...row, ...changes } : row)),
    );
  }

  noteRefusal(problem: Problem): void {
    this.state.update((rows) => withRefusal(rows, problem));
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
