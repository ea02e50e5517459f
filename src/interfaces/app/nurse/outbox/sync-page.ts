import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { webAppMessages } from '#shared/messages/core/web-app';
import { syncMessages } from '#shared/messages/outbox/sync';
import { groupBy } from '#lib/core/collections';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Sync } from '#services/device/agenda/sync';
import { Outbox } from '#services/device/outbox/outbox';
import { WebApp } from '#services/device/platform/web-app';
import { Skeleton } from '#interfaces/app/ui/loading/skeleton';
import { Page } from '#interfaces/app/ui/page/page';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { Notice } from '#interfaces/app/ui/parts/notice';
import type { Look } from '#interfaces/app/ui/parts/tone';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectFreshness } from './freshness';
import { SyncItem } from './sync-item';

@Component({
  selector: 'app-sync-page',
  imports: [
    DayPipe,
    Disc,
    Icon,
    IconLine,
    IonAccordion,
    IonAccordionGroup,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    Notice,
    Page,
    Skeleton,
    SyncItem,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './sync-page.html',
  styles: `
    .summary {
      display: flex;
      align-items: center;
      gap: 12px;
    }
    ion-accordion .list {
      margin: 0 -16px -16px;
      border-width: 1px 0 0;
      border-radius: 0 0 var(--radius) var(--radius);
    }
  `,
})
export class SyncPage {
  private readonly outbox = inject(Outbox);
  protected readonly sync = inject(Sync);
  protected readonly agenda = inject(AgendaStore);
  protected readonly webApp = inject(WebApp);
  protected readonly t = injectMessages(syncMessages);
  protected readonly webWords = injectMessages(webAppMessages);
  private readonly freshness = injectFreshness();
  protected readonly unsent = this.outbox.unsentSessions;
  protected readonly groups = computed(() => groupBy(this.outbox.lines(), ({ group }) => group));
  protected readonly openGroups = ['attention', 'waiting', 'review'] as const;
  protected readonly refresher = { reload: (): Promise<void> => this.sync.run() };

  protected readonly summary = computed((): Look & { title: string; detail: string } => {
    const [t, failure, detail] = [this.t(), this.sync.failure(), this.freshness()];
    const isOffline = failure?.kind === 'offline';
    if (this.unsent()) {
      const progress = !failure ? t.sending : isOffline ? t.safeHere : t.noAnswer;
      const title = t.waitingCount(this.unsent());
      return { tone: 'amber', icon: 'cloud-upload', title, detail: progress };
    }
    const troubles = this.groups().get('attention')?.length;
    if (troubles) return { tone: 'red', icon: 'alert', title: t.attentionCount(troubles), detail };
    if (!failure) return { tone: 'green', icon: 'cloud-done', title: t.allSent, detail };
    const title = isOffline ? t.noSignal : t.notRefreshed;
    return { tone: 'amber', icon: 'offline', title, detail: `${t.nothingWaits} ${detail}` };
  });
}
