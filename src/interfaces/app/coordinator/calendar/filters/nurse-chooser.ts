import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { listNurses } from '#types/contract/nurses';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { Api } from '#services/device/api/api';
import type { NamedNurse } from '#interfaces/app/ui/leave/leave-dialog';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';

/** Finds a nurse by name. To find one for a visit, the planner's picker is the tool. */
@Component({
  selector: 'app-nurse-chooser',
  imports: [
    Dialog,
    Disc,
    EmptyState,
    IonItem,
    IonLabel,
    IonList,
    LoadMore,
    LoadState,
    PhonePipe,
    SearchBox,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog size="tall" [heading]="heading()">
      <app-search-box toolbar [label]="t().findNurse" [(query)]="q" />
      <ion-list>
        @for (other of q() ? [] : others(); track other.id) {
          <ion-item button [detail]="false" (click)="dialog.close(other)">
            <app-disc slot="start" tone="grey" icon="help" />
            <ion-label>{{ other.fullName }}</ion-label>
          </ion-item>
        }
        @for (nurse of nurses.items(); track nurse.userId) {
          <ion-item
            button
            [detail]="false"
            (click)="dialog.close({ id: nurse.userId, fullName: nurse.fullName })"
          >
            <app-disc slot="start" [name]="nurse.fullName" />
            <ion-label
              >{{ nurse.fullName }}
              <p>{{ nurse.active ? (nurse.phone | phone) : t().inactive }}</p></ion-label
            >
          </ion-item>
        }
      </ion-list>
      <app-load-state [loader]="nurses" />
      @if (nurses.empty()) {
        <app-empty icon="search" tone="grey" [heading]="t().noNurseFound" />
      }
      <app-load-more [list]="nurses" />
    </app-dialog>
  `,
})
export class NurseChooser {
  readonly heading = input.required<string>();
  /** Choices above the nurses, such as "no nurse". */
  readonly others = input<NamedNurse[]>([]);
  readonly activeOnly = input(false);

  readonly dialog = inject<DialogRef<NamedNurse>>(DialogRef);
  private readonly api = inject(Api);
  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly q = signal('');
  protected readonly nurses = injectPagedList((page) => {
    const active = this.activeOnly() ? 'true' : undefined;
    return this.api.call(listNurses, { query: { q: this.q(), active, ...page } });
  });
}
