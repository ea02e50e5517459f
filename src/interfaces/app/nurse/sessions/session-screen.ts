import { computed, Directive, inject, input, linkedSignal, type Signal } from '@angular/core';
import type { Finding } from '#types/care/alert';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { sessionMessages } from '#shared/messages/sessions/own';
import { backToBackAfter } from '#lib/agenda/next-session';
import type { AgendaSession } from '#lib/agenda/view';
import { isWorthACall } from '#lib/care/alerts';
import { mayCorrect } from '#lib/care/correction';
import { doorSummary } from '#lib/care/door-summary';
import { recordsOf } from '#lib/care/records';
import { babiesInCare } from '#lib/care/subjects';
import { formatClock } from '#lib/text/format/dates';
import { Account } from '#services/device/accounts/account';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { injectCustomer, injectSession } from '../agenda/records';

/** What the screens of one visit share: the visit of the address, and its family. */
@Directive()
export abstract class SessionScreen {
  readonly id = input.required<string>();

  private readonly account = inject(Account);

  protected readonly toasts = inject(Toasts);
  protected readonly t = injectMessages(sessionMessages);
  protected readonly words = injectMessages(outcomeMessages);
  protected readonly language = injectLanguage();
  protected readonly agenda = inject(AgendaStore);
  protected readonly clock = inject(Clock);
  protected readonly navigation = inject(Navigation);
  protected readonly found = injectSession(this.id);
  protected readonly session = this.found.value;
  protected readonly record = injectCustomer(() =>
    this.session()?.customer ? this.session()?.customerId : undefined,
  ).value;
  protected readonly customer = computed(() => this.record()?.customer);
  protected readonly address = computed(() => `/nurse/sessions/${this.id()}`);
  protected readonly isHers = computed(() => this.session()?.nurseId === this.account.id());
  protected readonly babies = computed(() =>
    babiesInCare(this.customer(), this.session()?.service),
  );
  protected readonly babyNames = computed(() => this.babies().map((baby) => baby.babyName));
  protected readonly alerts = computed(() => this.record()?.alerts ?? this.agenda.alerts());
  private readonly records = computed(() => recordsOf(this.record()?.sessions ?? []));
  /** For judging what is being typed now. */
  protected readonly occasion = computed(() => ({
    time: this.clock.now(),
    records: this.records(),
  }));
  protected readonly summary = computed(() => {
    const session = this.session();
    return session && doorSummary(session, this.babies(), this.record()?.sessions ?? []);
  });
  protected readonly mayCorrect = computed(() => {
    const [me, session, customer] = [this.account.me(), this.session(), this.customer()];
    if (!me || !session || !customer || session.sync) return false;
    return mayCorrect(me, session, customer, this.clock.now());
  });
  /** "Trần Thu Hà · Ca 4/10 · bắt đầu 09:28" */
  protected readonly caption = computed(() => {
    const [session, t] = [this.session(), this.t()];
    return [
      session?.customer?.motherName,
      session?.number && t.number(session.number, session.total),
      session?.startedAt && t.startedAt(formatClock(session.startedAt)),
    ]
      .filter(Boolean)
      .join(' · ');
  });

  /**
   * A finding that is worth a call keeps the nurse on the visit, with its warning. Otherwise a
   * session that follows at the same family comes next, with its Start.
   */
  protected leaveEnded(findings: readonly Finding[], confirmation: string): Promise<void> {
    if (isWorthACall(findings)) return this.navigation.replace(this.address());
    const ended = this.session();
    const next = ended?.status === 'completed' && backToBackAfter(ended, this.agenda.sessions());
    if (!next) return this.returnToSchedule(confirmation);
    this.toasts.show(confirmation);
    return this.navigation.replace(`/nurse/sessions/${next.id}`);
  }

  /** The confirmation is drawn first: bringing Schedule back takes a slow phone several frames. */
  private async returnToSchedule(confirmation: string): Promise<void> {
    this.toasts.show(confirmation);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await this.navigation.root('/nurse/schedule', { replaceUrl: true });
  }

  /**
   * The visit for a form that `opens` allows. It stays once it is shown, whatever the office does
   * meanwhile: what the nurse has typed must still be sent.
   */
  protected sessionForForm(
    opens: (session: AgendaSession) => boolean,
  ): Signal<AgendaSession | undefined> {
    return linkedSignal<AgendaSession | undefined, AgendaSession | undefined>({
      source: () => {
        const session = this.session();
        return session && this.isHers() && opens(session) ? session : undefined;
      },
      computation: (session, previous) => session ?? previous?.value,
    });
  }
}
