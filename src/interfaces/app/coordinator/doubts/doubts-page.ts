import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { listDoubtful } from '#types/contract/doubts';
import type { Session } from '#types/sessions/session';
import { doubtMessages } from '#shared/messages/doubts/doubts';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Page } from '#interfaces/app/ui/page/page';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { injectReopen } from '../care/reopen';
import { DeskNames } from '../nurses/desk-names';
import { injectConfirmSessions } from './confirm-sessions';
import { DoubtFacts } from './doubt-facts';

@Component({
  selector: 'app-doubts-page',
  imports: [
    DayPipe,
    DoubtFacts,
    EmptyState,
    IonButton,
    IonCard,
    IonCheckbox,
    LoadMore,
    LoadState,
    Page,
    RouterLink,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './doubts-page.html',
  styles: `
    .all {
      padding-inline: 16px;
    }
    .doubt {
      display: flex;
      flex-wrap: wrap;
      align-items: start;
      gap: 8px 12px;
    }
    .facts-column {
      flex: 99 1 11rem;
    }
    .actions {
      --min: 6rem;
      flex: 1 1 14rem;
    }
  `,
})
export class DoubtsPage {
  private readonly api = inject(Api);
  private readonly openReopening = injectReopen();
  private readonly chosenIds = signal<readonly string[]>([]);

  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(doubtMessages);
  protected readonly confirming = injectConfirmSessions();
  protected readonly list = injectPagedList((query) => this.api.call(listDoubtful, { query }));
  protected readonly chosen = computed(() =>
    this.list.items().filter(({ id }) => this.chosenIds().includes(id)),
  );

  protected choose({ id }: Session, checked: boolean): void {
    this.chosenIds.update((ids) => (checked ? [...ids, id] : ids.filter((other) => other !== id)));
  }

  protected chooseAll(checked: boolean): void {
    this.chosenIds.set(checked ? this.list.items().map(({ id }) => id) : []);
  }

  protected async confirm(sessions: Session[]): Promise<void> {
    await this.confirming.run(sessions.map(({ id }) => id));
    await this.list.reload();
  }

  protected async reopen(sessions: Session[]): Promise<void> {
    await this.openReopening(...sessions);
    await this.list.reload();
  }
}
