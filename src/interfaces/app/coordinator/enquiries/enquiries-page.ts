import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonList } from '@ionic/angular/ion-list';
import { listEnquiries } from '#types/contract/enquiries';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectEnquiryForm } from './enquiry-actions';
import { EnquiryRow } from './enquiry-row';

const statuses = ['open', 'closed'] as const;

@Component({
  selector: 'app-enquiries-page',
  imports: [
    EmptyState,
    EnquiryRow,
    Icon,
    IonButton,
    IonList,
    LoadMore,
    LoadState,
    Page,
    SearchBox,
    Segment,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/today" [heading]="t().heading" [refresh]="enquiries">
      <div toolbar class="cluster">
        <app-search-box [label]="t().search" [(query)]="query" />
        <app-segment [label]="t().status" [choices]="choices()" [(value)]="status" />
      </div>
      <app-load-state [loader]="enquiries" [skeletons]="3" />
      @if (enquiries.empty()) {
        <app-empty icon="chat" [heading]="t().none" [text]="t().noneHint" />
      }
      <ion-list>
        @for (enquiry of enquiries.items(); track enquiry.id) {
          <app-enquiry-row [enquiry]="enquiry" />
        }
      </ion-list>
      <app-load-more [list]="enquiries" />
      <ion-button footer class="main" (click)="add()">
        <ion-icon slot="start" name="add" /> {{ t().add }}
      </ion-button>
    </app-page>
  `,
})
export class EnquiriesPage {
  private readonly api = inject(Api);
  private readonly openForm = injectEnquiryForm();
  protected readonly t = injectMessages(enquiryMessages);
  protected readonly query = signal('');
  protected readonly status = signal<(typeof statuses)[number]>('open');
  protected readonly choices = computed(() => choicesOf(statuses, this.t().statuses));
  protected readonly enquiries = injectPagedList((page) =>
    this.api.call(listEnquiries, { query: { ...page, q: this.query(), status: this.status() } }),
  );

  protected async add(): Promise<void> {
    if (await this.openForm()) await this.enquiries.reload();
  }
}
