import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { getMyPayslip, getMyPayTerms } from '#types/contract/own-pay';
import type { Payslip } from '#types/pay/payslip';
import type { OwnPayTerms } from '#types/pay/rate';
import { type Estimate, estimatePay } from '#lib/pay/own';
import { addMonths, monthOf } from '#lib/time/month';
import { HOUR } from '#lib/time/vietnam-time';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { Clock } from '../core/clock';
import { poll, quietly } from '../core/polling';
import { Outbox } from '../outbox/outbox';
import { DeviceStorage } from '../platform/device-storage';

export interface OwnPayslip extends Payslip {
  /** When the server gave it, if this is the phone's copy. */
  savedAt?: number;
}

/** A nurse's rates and payslips, with copies of this month's and the last for when she has no signal. */
@Injectable({ providedIn: 'root' })
export class OwnPay {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly clock = inject(Clock);
  private readonly storage = inject(DeviceStorage);
  private readonly known = signal<{ nurseId: string; terms: OwnPayTerms } | null>(null);
  private readonly nurseId = computed(() => {
    const me = this.account.me();
    return me?.role === 'nurse' && me.active ? me.id : null;
  });
  private readonly terms = computed(() => {
    const known = this.known();
    return known?.nurseId === this.nurseId() ? known.terms : null;
  });

  /** False while the company has no rate for her: no screen then mentions pay. */
  readonly isPaid = computed(() => Boolean(this.terms()?.rates.length));

  constructor() {
    const { unsentSessions } = inject(Outbox);
    effect(() => {
      const nurseId = this.nurseId();
      if (nurseId) void untracked(() => quietly(this.start(nurseId)));
    });
    effect(() => {
      if (this.isPaid() && unsentSessions() === 0) void untracked(() => quietly(this.keepCopy()));
    });
    poll(() => this.refreshTerms().then(() => this.keepCopy()), { everyMs: HOUR });
  }

  estimate(sessions: Parameters<typeof estimatePay>[2]): Estimate | null {
    const [terms, nurseId] = [this.terms(), this.nurseId()];
    return terms && nurseId ? estimatePay(terms, nurseId, sessions) : null;
  }

  async refreshTerms(): Promise<void> {
    const nurseId = this.nurseId();
    if (!nurseId) return;
    const terms = await this.api.call(getMyPayTerms);
    this.known.set({ nurseId, terms });
    if (terms.rates.length > 0) await this.store(nurseId, 'terms', terms);
    else await this.storage.remove(keyOf(nurseId, 'terms'));
  }

  async saved(month: string): Promise<OwnPayslip | undefined> {
    const saved = await this.storage.get<OwnPayslip>(keyOf(this.nurseId(), this.slotOf(month)));
    return saved?.month === month ? saved : undefined;
  }

  async load(month: string): Promise<OwnPayslip> {
    const nurseId = this.nurseId();
    const payslip = await this.api.call(getMyPayslip, { query: { month } });
    // Names stay out of the copy, which would outlast her access. The agenda has those she may see.
    const lines = payslip.lines.map(({ customerName, ...line }) => line);
    const thisMonth = monthOf(this.clock.today());
    if (month === thisMonth || month === addMonths(thisMonth, -1))
      await this.store(nurseId, this.slotOf(month), {
        ...payslip,
        lines,
        savedAt: this.clock.time(),
      });
    return payslip;
  }

  private async start(nurseId: string): Promise<void> {
    const terms = await this.storage.get<OwnPayTerms>(keyOf(nurseId, 'terms'));
    if (terms && !this.terms()) this.known.set({ nurseId, terms });
    await this.refreshTerms();
  }

  private async keepCopy(): Promise<void> {
    if (this.isPaid()) await this.load(monthOf(this.clock.today()));
  }

  /** Two slots take turns, so that a month's copy lasts through the next and is then replaced. */
  private slotOf(month: string): string {
    return Number(month.slice(5)) % 2 === 0 ? 'even' : 'odd';
  }

  private async store(nurseId: string | null, name: string, value: object): Promise<void> {
    // An answer that comes after she has signed out is not kept, and a full phone does without.
    if (nurseId && nurseId === this.nurseId())
      await this.storage.set(keyOf(nurseId, name), value).catch(() => undefined);
  }
}

function keyOf(nurseId: string | null, name: string): string {
  return `cache.pay.${nurseId}.${name}`;
}
