import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { Router } from '@angular/router';
import { IonList } from '@ionic/angular/ion-list';
import { type ApplicationStatus, applicationStatuses } from '#types/applications/application';
import { countApplications, listApplications } from '#types/contract/applications';
import { applicationDeskMessages } from '#shared/messages/applications/review';
import { Api } from '#services/device/api/api';
import { USUAL_POLL_MS } from '#services/device/core/polling';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Page } from '#interfaces/app/ui/page/page';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { NotificationsBanner } from '#interfaces/app/ui/push/notifications-banner';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ApplicationRow } from './application-row';

const polled = { everyMs: USUAL_POLL_MS };

@Component({
  selector: 'app-applications-page',
  imports: [
    ApplicationRow,
    EmptyState,
    IonList,
    LoadMore,
    LoadState,
    NotificationsBanner,
    Page,
    SearchBox,
    Segment,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page width="wide" [heading]="t().heading" [refresh]="this">
      <app-search-box toolbar [label]="t().search" [(query)]="query" />
      @if (!searching()) {
        <app-segment
          toolbar
          [label]="t().status"
          [choices]="filters()"
          [value]="shown()"
          (valueChange)="show($event)"
        />
      }

      <app-notifications-banner />
      <app-load-state [loader]="list" />
      <ion-list>
        @for (application of list.items(); track application.id) {
          <app-application-row [application]="application" [withStatus]="searching()" />
        }
      </ion-list>
      <app-load-more [list]="list" />
      @if (list.empty() && searching()) {
        <app-empty icon="search" tone="grey" [heading]="t().noMatch" [text]="t().noMatchHint" />
      } @else if (list.empty()) {
        <app-empty icon="document" [heading]="t().empty" [text]="t().emptyHints[shown()]" />
      }
    </app-page>
  `,
})
export class ApplicationsPage {
  /** From the address, so that a reload keeps it. */
  readonly status = input<string>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);
  protected readonly t = injectMessages(applicationDeskMessages);
  protected readonly query = signal('');
  protected readonly searching = computed(() => this.query().trim() !== '');
  protected readonly shown = computed(
    () => applicationStatuses.find((status) => status === this.status()) ?? 'submitted',
  );

  private readonly counts = injectLoader(() => this.api.call(countApplications), polled);
  protected readonly filters = computed(() =>
    applicationStatuses.map((value) => ({
      value,
      label: this.t().filters[value],
      count: this.counts.value()?.[value],
    })),
  );
  /** Someone on the phone does not know her status, so a search looks through all of them. */
  protected readonly list = injectPagedList((page) => {
    const filter = this.searching() ? { q: this.query() } : { status: this.shown() };
    return this.api.call(listApplications, { query: { ...filter, ...page } });
  }, polled);

  reload(): Promise<unknown> {
    return Promise.all([this.list.reload(), this.counts.reload()]);
  }

  protected async show(status: ApplicationStatus): Promise<void> {
    await this.router.navigate([], { queryParams: { status }, replaceUrl: true });
  }
}
