import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { planReminders, type ReminderPlan } from '#lib/agenda/reminders';
import { atNewTimes } from '#lib/agenda/still-to-do';
import { MINUTE } from '#lib/time/vietnam-time';
import { Account } from '../accounts/account';
import { LanguageChoice } from '../accounts/language-choice';
import { Clock } from '../core/clock';
import { oneAtATime } from '../core/one-at-a-time';
import { poll } from '../core/polling';
import { Lifecycle } from '../platform/lifecycle';
import { DEVICE_NOTIFIER } from '../platform/notifier/device-notifier';
import { Notifications } from '../push/notifications';
import { AgendaStore } from './agenda-store';

const NONE: ReminderPlan = { reminders: [], dueIds: [] };
const HIDDEN_POLL_MS = 5 * MINUTE;

/** Keeps the device's reminders in step with the nurse's agenda, and clears them for anyone else. */
@Injectable({ providedIn: 'root' })
export class Reminders {
  private readonly notifier = inject(DEVICE_NOTIFIER);
  private readonly notifications = inject(Notifications);
  private readonly clock = inject(Clock);
  private readonly language = inject(LanguageChoice).current;
  private readonly me = inject(Account).me;
  private readonly isWorking = computed(() => this.me()?.role === 'nurse' && this.me()?.active);
  private readonly agenda = inject(AgendaStore);
  private lastSet = '';

  private readonly reconcile = oneAtATime(async () => {
    const plan = this.plan();
    // The phone fires them by its own clock, which may be wrong, and may be put right later.
    const ahead = Date.now() - this.clock.time();
    const minutesAhead = Math.round(ahead / MINUTE);
    const fingerprint = JSON.stringify([plan, this.notifications.onTime(), minutesAhead]);
    if (!plan || fingerprint === this.lastSet) return;
    this.lastSet = '';
    const reminders = plan.reminders.map((reminder) => ({ ...reminder, at: reminder.at + ahead }));
    await this.notifier.setReminders({ ...plan, reminders });
    this.lastSet = fingerprint;
  });

  constructor() {
    effect(() => {
      // Each refresh tops them up, and makes good a try that failed.
      this.agenda.checkedAt();
      this.notifications.onTime();
      this.plan();
      void this.reconcile();
    });
    this.followAgendaWhileHidden();
  }

  /** Null while the agenda is not known: what the phone holds is then the best there is. */
  private plan(): ReminderPlan | null {
    if (!this.isWorking()) return NONE;
    if (this.agenda.state() !== 'ready') return null;
    // Android asks for the permission by itself if anything is scheduled without it.
    if (!this.notifications.allowed()) return null;
    const sessions = this.agenda.sessions();
    return planReminders(
      [...sessions, ...atNewTimes(sessions)],
      this.clock.time(),
      this.language(),
    );
  }

  /** Screens stop refreshing in the background, where a cancelled visit must not ring either. */
  private followAgendaWhileHidden(): void {
    const { visible } = inject(Lifecycle);
    const refresh = async (): Promise<void> => {
      if (!untracked(visible)) await this.agenda.refresh();
    };
    poll(refresh, { everyMs: HIDDEN_POLL_MS, whileHidden: true });
    this.notifier.arrivals.subscribe(() => void refresh());
  }
}
