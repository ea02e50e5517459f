import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { scheduleMessages } from '#shared/messages/agenda/schedule';
import { termMessages } from '#shared/messages/core/terms';
import { type OfficeChange, officeChanges } from '#lib/agenda/office-changes';
import { formatDayTime } from '#lib/text/format/dates';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { DeviceStorage } from '#services/device/platform/device-storage';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

const SEEN_KEY = 'cache.changesSeenAt';

/** What the office has changed, until the nurse says that she has seen it. */
@Component({
  selector: 'app-office-changes',
  imports: [IonButton, IonItem, IonLabel, IonRouterLink, Notice, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (lines().length > 0) {
      <app-notice compact tone="blue" icon="swap" [heading]="t().changes">
        @for (line of lines(); track $index) {
          <ion-item
            lines="none"
            [detail]="false"
            [routerLink]="line.sessionId ? ['/nurse/sessions', line.sessionId] : null"
          >
            <ion-label
              ><span class="what">{{ line.what }}</span>
              <p>{{ line.when }}</p></ion-label
            >
          </ion-item>
        }
        <ion-button action (click)="dismiss()">
          {{ t().changesSeen }}
        </ion-button>
      </app-notice>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    ion-item {
      --background: transparent;
      --min-height: var(--target);
      --padding-start: 0;
      --inner-padding-end: 0;
    }
    ion-item::part(container) {
      padding-block: 4px 0;
    }
    .what {
      font-weight: 600;
    }
  `,
})
export class OfficeChangesNotice {
  private readonly agenda = inject(AgendaStore);
  private readonly clock = inject(Clock);
  private readonly storage = inject(DeviceStorage);
  private readonly language = injectLanguage();
  private readonly terms = injectMessages(termMessages);
  /** Nothing is news until the phone has said what the nurse saw last. */
  private readonly seenAt = signal<number | null>(Infinity);
  private readonly changes = computed(() =>
    officeChanges(
      this.agenda.sessions(),
      this.agenda.taken(),
      {
        seenAt: this.seenAt(),
        now: this.clock.now(),
      },
      this.agenda.former(),
    ),
  );

  protected readonly t = injectMessages(scheduleMessages);
  protected readonly lines = computed(() => this.changes().map((change) => this.describe(change)));

  constructor() {
    void this.storage.get<number>(SEEN_KEY).then((seenAt) => this.seenAt.set(seenAt));
  }

  /** By the latest change shown, not by the clock: an earlier one may still be on its way. */
  protected dismiss(): void {
    this.seenAt.set(Math.max(...this.changes().map(({ at }) => at)));
    void this.storage.set(SEEN_KEY, this.seenAt());
  }

  private describe(change: OfficeChange): { sessionId: string | null; what: string; when: string } {
    const { kind, count, name, service, sessionId, startAt, previousStartAt } = change;
    const [t, language] = [this.t(), this.language()];
    const moved = kind === 'moved' && previousStartAt && previousStartAt !== startAt;
    const when = (moved ? [previousStartAt, startAt] : [startAt])
      .map((time) => formatDayTime(time, language))
      .join(' → ');
    const act = t.changeKinds[kind]?.(count) ?? t.sessions(count);
    const what = `${act}: ${name ?? this.terms().shortServices[service]}`;
    return { sessionId, what, when: count > 1 ? t.from(when) : when };
  }
}
