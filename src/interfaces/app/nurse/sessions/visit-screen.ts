import { computed, Directive, inject, input, linkedSignal, type Signal } from '@angular/core';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { Visit } from '#lib/agenda/visits';
import { mayCorrect } from '#lib/care/correction';
import { doorSummary } from '#lib/care/door-summary';
import { babiesInCare } from '#lib/care/subjects';
import { formatClock } from '#lib/text/format/dates';
import { Account } from '#services/device/account/account';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/clock';
import { reportMessages } from '#shared/messages/care/report';
import { visitMessages } from '#shared/messages/nurse/visit';
import { injectFamily, injectVisit } from '../agenda/records';

/** What the screens of one visit share: the visit of the address, and its family. */
@Directive()
export abstract class VisitScreen {
  readonly id = input.required<string>();

  private readonly account = inject(Account);
  private readonly toasts = inject(Toasts);

  protected readonly t = injectMessages(visitMessages);
  protected readonly words = injectMessages(reportMessages);
  protected readonly language = injectLanguage();
  protected readonly agenda = inject(AgendaStore);
  protected readonly clock = inject(Clock);
  protected readonly navigation = inject(Navigation);
  protected readonly found = injectVisit(this.id);
  protected readonly visit = this.found.value;
  protected readonly family = injectFamily(() =>
    this.visit()?.customer ? this.visit()?.customerId : undefined,
  ).value;
  protected readonly customer = computed(() => this.family()?.customer);
  protected readonly address = computed(() => `/nurse/sessions/${this.id()}`);
  protected readonly isHers = computed(() => this.visit()?.nurseId === this.account.id());
  protected readonly babies = computed(() => babiesInCare(this.customer(), this.visit()?.service));
  protected readonly summary = computed(() => {
    const visit = this.visit();
    return visit && doorSummary(visit, this.babies(), this.family()?.visits ?? []);
  });
  protected readonly mayCorrect = computed(() => {
    const [me, visit, customer] = [this.account.me(), this.visit(), this.customer()];
    if (!me || !visit || !customer || visit.sync) return false;
    return mayCorrect(me, visit, customer, this.clock.now());
  });
  /** "Trần Thu Hà · Buổi 4/10 · bắt đầu 09:28" */
  protected readonly caption = computed(() => {
    const [visit, t] = [this.visit(), this.t()];
    return [
      visit?.customer?.motherName,
      visit?.number && t.number(visit.number, visit.total),
      visit?.startedAt && t.startedAt(formatClock(visit.startedAt)),
    ]
      .filter(Boolean)
      .join(' · ');
  });

  /** The confirmation is drawn first: bringing Schedule back takes a slow phone several frames. */
  protected async returnToSchedule(confirmation: string): Promise<void> {
    this.toasts.show(confirmation);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await this.navigation.root('/nurse/schedule', { replaceUrl: true });
  }

  /**
   * The visit for a form that `opens` allows. It stays once it is shown, whatever the office does
   * meanwhile: what she has typed must still be sent.
   */
  protected visitForForm(opens: (visit: Visit) => boolean): Signal<Visit | undefined> {
    return linkedSignal<Visit | undefined, Visit | undefined>({
      source: () => {
        const visit = this.visit();
        return visit && this.isHers() && opens(visit) ? visit : undefined;
      },
      computation: (visit, previous) => visit ?? previous?.value,
    });
  }
}
