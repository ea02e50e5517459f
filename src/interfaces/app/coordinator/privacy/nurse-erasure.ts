import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { dismissDeletionRequest, eraseNurse, getDeletionRequest } from '#types/contract/privacy';
import type { NurseProfile } from '#types/nurses/nurse';
import { erasureMessages } from '#shared/messages/privacy/erasure';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Shows once a nurse has asked for her account to be deleted, or has been deactivated. */
@Component({
  selector: 'app-nurse-erasure',
  imports: [DayPipe, IonButton, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { style: 'display: contents' },
  template: `
    @if (request.value(); as request) {
      @if (request.erasedAt) {
        <app-notice tone="grey" icon="shield">{{
          t().erased(request.erasedAt | day: 'date')
        }}</app-notice>
      } @else if (request.requestedAt || !nurse().active) {
        <app-notice
          icon="shield"
          [tone]="request.requestedAt ? 'amber' : 'grey'"
          [heading]="
            request.requestedAt
              ? t().nurse.requested(request.requestedAt | day: 'date')
              : t().heading
          "
        >
          {{ obstacles() || t().nurse.ready }}
          @if (request.requestedAt) {
            <ion-button action (click)="dismissal.run(nurse().userId)">
              {{ t().nurse.dismiss }}
            </ion-button>
          }
          @if (!obstacles()) {
            <ion-button action class="tone-red" [attr.aria-busy]="erasure.busy()" (click)="erase()">
              {{ t().erase }}
            </ion-button>
          }
        </app-notice>
      }
    }
  `,
})
export class NurseErasure {
  readonly nurse = input.required<NurseProfile>();
  readonly erased = output();

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(erasureMessages);
  protected readonly request = injectLoader(() =>
    this.api.call(getDeletionRequest, { params: { id: this.nurse().userId } }),
  );

  protected readonly obstacles = computed(() => {
    const words = this.t().nurse;
    const { unfinishedSessions, heldReports } = this.request.value() ?? {};
    return [
      this.nurse().active && words.deactivate,
      unfinishedSessions && words.sessions(unfinishedSessions),
      heldReports && words.heldReports(heldReports),
    ]
      .filter(Boolean)
      .join(' ');
  });

  protected readonly dismissal = injectAction<string>(async (id, options) => {
    await this.api.call(dismissDeletionRequest, { params: { id } }, options);
    await this.request.reload();
  });
  protected readonly erasure = injectAction<string>(async (id, options) => {
    await this.api.call(eraseNurse, { params: { id } }, options);
    this.erased.emit();
  });

  protected async erase(): Promise<void> {
    const { userId, fullName } = this.nurse();
    const { nurse, erase } = this.t();
    if (
      await this.confirm({
        heading: nurse.question(fullName),
        text: nurse.warning,
        confirm: erase,
        danger: true,
      })
    ) {
      await this.erasure.run(userId);
    }
  }
}
