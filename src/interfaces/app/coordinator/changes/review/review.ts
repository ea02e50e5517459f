import { computed, inject, signal, type Signal, type WritableSignal } from '@angular/core';
import { injectLoader, type Loadable } from '#interfaces/app/ui/loading/loader';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import {
  type ChangeRow,
  changesAnything,
  leavesOverlapToOffer,
  leavesVisitsToOffer,
  type Proposal,
  type RowEdit,
  rowsOf,
} from '#lib/desk/changes/rows';
import { describeWarnings } from '#lib/desk/changes/warnings';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import { Clock } from '#services/device/clock';
import type { VisitChange, VisitCheck } from '#types/sessions/change';
import { previewChange } from '#types/contract/sessions/changes';
import type { Family } from '../family';

/** What a form proposes, with the coordinator's edits to single visits and the server's checks. */
export interface Review {
  readonly rows: Signal<ChangeRow[]>;
  /** Those that will be sent. */
  readonly included: Signal<ChangeRow[]>;
  readonly visits: Signal<VisitChange[]>;
  /** By the rows' keys. */
  readonly checks: Signal<ReadonlyMap<string, VisitCheck>>;
  /** The checks are those of the rows on screen. */
  readonly checked: Signal<boolean>;
  readonly clashing: Signal<ChangeRow[]>;
  /** The warnings of each visit that has any, in words. */
  readonly warnings: Signal<string[][]>;
  /** Some of the rows are still to come and have no nurse. */
  readonly mayPublish: Signal<boolean>;
  /** The family's visits with no nurse would overlap, so no offer can hold them. */
  readonly overlapsItself: Signal<boolean>;
  readonly preview: Loadable;
  /** The key of the row that is open for editing. */
  readonly editing: WritableSignal<string | null>;
  edit(key: string, edit: RowEdit): void;
}

const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function injectReview(
  family: { value: Signal<Family | undefined>; reload(): Promise<void> },
  propose: () => Omit<Proposal, 'sessions'>,
): Review {
  const api = inject(Api);
  const now = inject(Clock).now;
  const language = injectLanguage();
  const edits = signal(new Map<string, RowEdit>());
  const sessions = computed(() => family.value()?.sessions ?? []);
  const rows = computed(() => rowsOf({ ...propose(), sessions: sessions() }, edits()));
  const included = computed(() => rows().filter(changesAnything), { equal: sameJson });
  const customerId = computed(() => family.value()?.customer.id);

  const preview = injectLoader(async () => {
    const [id, asked] = [customerId(), included()];
    const checks = id && asked.length > 0 ? await check(id, asked) : [];
    return { asked, checks };
  });

  async function check(id: string, asked: ChangeRow[]): Promise<VisitCheck[]> {
    const body = { visits: asked.map((row) => row.change) };
    try {
      return (await api.call(previewChange, { params: { id }, body })).checks;
    } catch (error) {
      // Usually a colleague has changed one of the visits; the fresh ones are then checked.
      if (isRefusal(error)) void family.reload();
      throw error;
    }
  }

  const checks = computed(() => {
    const { asked = [], checks = [] } = preview.value() ?? {};
    return new Map(checks.map((check, index) => [asked[index]?.key ?? '', check]));
  });

  return {
    rows,
    included,
    checks,
    preview,
    visits: computed(() => included().map((row) => row.change)),
    checked: computed(() => preview.value()?.asked === included()),
    clashing: computed(() => included().filter((row) => checks().get(row.key)?.clash)),
    warnings: computed(() =>
      [...checks().values()]
        .map((check) => describeWarnings(check, language()))
        .filter((warnings) => warnings.length > 0),
    ),
    mayPublish: computed(() => leavesVisitsToOffer(included(), now())),
    overlapsItself: computed(() => leavesOverlapToOffer(included(), sessions(), now())),
    editing: signal(null),
    edit: (key, edit) => edits.update((all) => new Map(all).set(key, { ...all.get(key), ...edit })),
  };
}
