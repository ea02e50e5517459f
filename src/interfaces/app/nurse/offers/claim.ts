import {
  computed,
  effect,
  inject,
  linkedSignal,
  signal,
  type Signal,
  untracked,
} from '@angular/core';
import type { Language } from '#types/accounts/account';
import { claimOffer } from '#types/contract/booking';
import type { Offer } from '#types/offers/offer';
import { offerMessages } from '#shared/messages/offers/offers';
import { formatClock, formatDayTime } from '#lib/text/format/dates';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Sync } from '#services/device/agenda/sync';
import { Api } from '#services/device/api/api';
import { ApiFailure, isRefusal } from '#services/device/api/api-failure';
import { Connectivity } from '#services/device/core/connectivity';
import { Haptics } from '#services/device/platform/haptics';
import type { Loader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { injectPageShown } from '#interfaces/app/ui/page/page-shown';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { AcceptDialog } from './accept-dialog';

interface Setback {
  heading: string;
  detail?: string;
}

export interface Claim {
  /** Asks the nurse, and then claims the offer as she was shown it. */
  accept(offer: Offer): Promise<void>;
  /** The offer that is being claimed. */
  readonly sendingId: Signal<string | undefined>;
  readonly setback: Signal<(Setback & { tone: 'red' | 'amber' }) | null>;
}

export function injectClaim(offers: Loader<Offer[]>): Claim {
  const api = inject(Api);
  const agenda = inject(AgendaStore);
  const sync = inject(Sync);
  const dialogs = inject(Dialogs);
  const haptics = inject(Haptics);
  const navigation = inject(Navigation);
  const toasts = inject(Toasts);
  const { online } = inject(Connectivity);
  const language = injectLanguage();
  const t = injectMessages(offerMessages);
  const pageShown = injectPageShown();

  const chosen = signal<Offer | undefined>(undefined);
  /** A claim whose reply was lost. The server may or may not have taken it. */
  const unanswered = signal<Offer | undefined>(undefined);
  /** An offline refusal ends with the outage. */
  const refused = linkedSignal<boolean, Setback | null>({
    source: online,
    computation: (isOnline, previous) => (isOnline ? null : (previous?.value ?? null)),
  });

  const claiming = injectAction<Offer>(
    async (offer, options) => {
      const { id, version } = offer;
      await api.call(claimOffer, { params: { id }, body: { version } }, options);
      await agenda.refresh();
      await announce(offer);
    },
    (error, offer) => {
      if (isRefusal(error)) refused.set(explain(error, language()));
      else unanswered.set(offer);
      return offers.reload();
    },
  );

  async function announce({ customerId }: Offer): Promise<void> {
    unanswered.set(undefined);
    refused.set(null);
    haptics.success();
    toasts.show(t().accepted);
    if (pageShown()) await navigation.forward(`/nurse/customers/${customerId}`);
  }

  function isInHerSchedule(offer: Offer): boolean {
    const starts = new Set(offer.sessions.map(({ startAt }) => startAt));
    return agenda
      .sessions()
      .some(({ customerId, startAt }) => customerId === offer.customerId && starts.has(startAt));
  }

  /** An offer that is still open was not claimed. Of one that has gone, her schedule tells. */
  async function findOut(offer: Offer | undefined, open: readonly Offer[]): Promise<void> {
    if (!offer) return;
    if (open.some(({ id }) => id === offer.id)) return refused.set({ heading: t().notSent });
    refused.set(null);
    await agenda.refresh();
    if (sync.failure() || unanswered() !== offer) return;
    if (isInHerSchedule(offer)) return announce(offer);
    unanswered.set(undefined);
    refused.set({ heading: t().withdrawn });
  }

  effect(() => {
    const open = offers.value();
    if (open) untracked(() => void findOut(unanswered(), open));
  });

  return {
    sendingId: computed(() => (claiming.busy() ? chosen()?.id : undefined)),
    setback: computed(() => {
      const refusal = refused();
      if (refusal) return { tone: 'red', ...refusal };
      return unanswered() ? { tone: 'amber', heading: t().unknown, detail: t().unknownHint } : null;
    }),
    async accept(offer) {
      if (claiming.busy()) return;
      if (!online()) return refused.set({ heading: t().offline });
      if (!(await dialogs.open(AcceptDialog, { offer }))) return;
      refused.set(null);
      unanswered.set(undefined);
      chosen.set(offer);
      await claiming.run(offer);
    },
  };
}

function explain(error: unknown, language: Language): Setback {
  const t = offerMessages[language];
  const problem = error instanceof ApiFailure ? error.problem : undefined;
  if (problem?.code === 'stale') return { heading: t.stale };
  if (problem?.code === 'not_found') return { heading: t.withdrawn };
  if (problem?.code !== 'overlap') return { heading: failureText(error, language) };

  const [clash] = problem.clashes ?? [];
  const detail =
    clash &&
    t.overlapDetail(
      formatDayTime(clash.startAt, language),
      `${formatClock(clash.otherStartAt)}–${formatClock(clash.otherEndAt)}`,
    );
  return { heading: t.overlap, detail };
}
