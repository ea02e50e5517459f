import { computed, inject, signal, type Signal, type WritableSignal } from '@angular/core';
import type { PartPrice, Quote } from '#types/billing/price';
import type { SessionCheck, SessionEdit } from '#types/booking/change';
import { previewChange } from '#types/contract/booking';
import type { RequestOf, ResponseOf } from '#types/contract/operation';
import {
  type ChangeRow,
  changesAnything,
  leavesOverlapToOffer,
  leavesSessionsToOffer,
  type Proposal,
  type RowEdit,
  rowsOf,
} from '#lib/booking/rows';
import { describeWarnings } from '#lib/booking/warnings';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import { Clock } from '#services/device/core/clock';
import { injectLoader, type Loadable } from '#interfaces/app/ui/loading/loader';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../customer-schedule';

/** What a form proposes, with the coordinator's edits to single visits and the server's checks. */
export interface ChangePreview {
  readonly rows: Signal<ChangeRow[]>;
  /** Those that will be sent. */
  readonly included: Signal<ChangeRow[]>;
  readonly sessions: Signal<SessionEdit[]>;
  /** The rows are of several services, so each names its own. */
  readonly mixed: Signal<boolean>;
  /** By the rows' keys. */
  readonly checks: Signal<ReadonlyMap<string, SessionCheck>>;
  /** The checks are those of the rows on screen. */
  readonly checked: Signal<boolean>;
  /** Those that cannot be booked, for a clash or a block. */
  readonly clashing: Signal<ChangeRow[]>;
  readonly anyBlocked: Signal<boolean>;
  /** The warnings of each visit that has any, in words. */
  readonly warnings: Signal<string[][]>;
  /** Some of the rows are still to come and have no nurse. */
  readonly mayPublish: Signal<boolean>;
  /** The family's visits with no nurse would overlap, so no offer can hold them. */
  readonly overlapsItself: Signal<boolean>;
  /** What the rows would do to the family's account. */
  readonly quote: Signal<Quote | null>;
  readonly prices: Signal<PartPrice[]>;
  readonly loader: Loadable;
  /** The key of the row that is open for editing. */
  readonly editing: WritableSignal<string | null>;
  edit(key: string, edit: RowEdit): void;
}

const isRefused = (check?: SessionCheck): boolean => !!check && (check.blocked || !!check.clash);
const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function injectPreview(
  schedule: { value: Signal<CustomerSchedule | undefined>; reload(): Promise<void> },
  propose: () => Omit<Proposal, 'sessions'> & { babyBirthDate?: string },
  pricesOf: (sessions: SessionEdit[]) => PartPrice[] = () => [],
): ChangePreview {
  const api = inject(Api);
  const now = inject(Clock).now;
  const language = injectLanguage();
  const edits = signal(new Map<string, RowEdit>());
  const sessions = computed(() => schedule.value()?.sessions ?? []);
  const rows = computed(() => rowsOf({ ...propose(), sessions: sessions() }, edits()));
  const included = computed(() => rows().filter(changesAnything), { equal: sameJson });
  const babyBirthDate = computed(() => propose().babyBirthDate);
  const changes = computed(() => included().map((row) => row.change));
  const prices = computed(() => pricesOf(changes()), { equal: sameJson });
  const customerId = computed(() => schedule.value()?.customer.id);

  const loader = injectLoader(async () => {
    const [id, asked, priced] = [customerId(), included(), prices()];
    const body = { visits: changes(), pricing: { prices: priced }, babyBirthDate: babyBirthDate() };
    const answer = id && asked.length > 0 ? await check(id, body) : { checks: [], quote: null };
    return { asked, priced, ...answer };
  });

  async function check(
    id: string,
    body: RequestOf<typeof previewChange>['body'],
  ): Promise<ResponseOf<typeof previewChange>> {
    try {
      return await api.call(previewChange, { params: { id }, body });
    } catch (error) {
      // Usually a colleague has changed one of the visits; the fresh ones are then checked.
      if (isRefusal(error)) void schedule.reload();
      throw error;
    }
  }

  const checks = computed(() => {
    const { asked = [], checks = [] } = loader.value() ?? {};
    return new Map(checks.map((check, index) => [asked[index]?.key ?? '', check]));
  });

  return {
    rows,
    included,
    checks,
    loader,
    prices,
    sessions: changes,
    quote: computed(() => loader.value()?.quote ?? null),
    mixed: computed(() => new Set(rows().map((row) => row.service)).size > 1),
    checked: computed(
      () => loader.value()?.asked === included() && loader.value()?.priced === prices(),
    ),
    clashing: computed(() => included().filter((row) => isRefused(checks().get(row.key)))),
    anyBlocked: computed(() => [...checks().values()].some((check) => check.blocked)),
    warnings: computed(() =>
      [...checks().values()]
        .map((check) => describeWarnings(check, language()))
        .filter((warnings) => warnings.length > 0),
    ),
    mayPublish: computed(() => leavesSessionsToOffer(included(), now())),
    overlapsItself: computed(() => leavesOverlapToOffer(included(), sessions(), now())),
    editing: signal(null),
    edit(key, edit) {
      const insteadOf = rows().find((row) => row.key === key)?.proposedAt;
      const edited = { ...edits().get(key), ...edit, ...(edit.startAt && { insteadOf }) };
      edits.update((all) => new Map(all).set(key, edited));
    },
  };
}
