import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
  untracked,
} from '@angular/core';
import { takeUntilDestroyed, toObservable } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { skip } from 'rxjs';
import { listCustomerHistory } from '#types/contract/customers';
import { actionMessages } from '#shared/messages/core/actions';
import { historyMessages } from '#shared/messages/customers/history';
import { describeHistory } from '#lib/customers/history';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../../booking/customer-schedule';
import { DeskNames } from '../../nurses/desk-names';

const SHOWN_AT_FIRST = 6;

/** Who changed what and when, for a family or for one of her visits. */
@Component({
  selector: 'app-customer-history',
  imports: [DayTimePipe, IonButton, LoadState],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <h2>{{ t().heading }}</h2>
    <app-load-state [loader]="history" [skeletons]="1" />
    @if (history.empty()) {
      <p class="muted">{{ t().empty }}</p>
    }
    <ol class="list">
      @for (event of events().slice(0, shown()); track event.id) {
        <li>
          <p>
            <span class="strong">{{ event.actor }}</span> {{ event.deed }}
          </p>
          @for (line of event.lines; track $index) {
            <p class="small typed">{{ line }}</p>
          }
          <p class="small muted numeric">{{ event.at | dayTime }}</p>
        </li>
      }
    </ol>
    @if (events().length > shown() || history.hasMore()) {
      <ion-button fill="clear" [attr.aria-busy]="history.loadingMore()" (click)="showMore()">
        {{ actions().showMore }}
      </ion-button>
    }
  `,
  styles: ':host { margin-top: 8px; } li { padding: 10px 14px; }',
})
export class CustomerHistory {
  /** Each time the nurse is loaded again, so is her history. */
  readonly schedule = input.required<CustomerSchedule>();
  readonly sessionId = input<string>();

  private readonly names = inject(DeskNames);
  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(historyMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly shown = signal(SHOWN_AT_FIRST);
  protected readonly history = injectPagedList((page) =>
    this.api.call(listCustomerHistory, {
      params: { id: untracked(this.schedule).customer.id },
      query: { sessionId: this.sessionId(), ...page },
    }),
  );
  protected readonly events = computed(() =>
    describeHistory(this.history.items(), this.language(), this.sessionId(), this.names),
  );

  constructor() {
    toObservable(this.schedule)
      .pipe(skip(1), takeUntilDestroyed())
      .subscribe(() => void this.history.reload());
  }

  protected showMore(): void {
    this.shown.update((count) => count * 4);
    if (this.shown() > this.events().length) void this.history.loadMore();
  }
}
