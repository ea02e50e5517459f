import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Application } from '#types/applications/application';
import { hiringMessages } from '#shared/messages/applications/terms';
import { callLinkIn } from '#lib/applications/interview';
import { ExternalLinks } from '#services/device/platform/external-links';
import { Icon } from '../parts/icon';
import { IconLine } from '../parts/icon-line';
import { DayTimePipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';

/** When, how and where. Further buttons go inside. */
@Component({
  selector: 'app-interview-panel',
  imports: [DayTimePipe, Icon, IconLine, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'panel stack' },
  template: `
    @let mode = application().interviewMode ?? 'office';
    <p class="strong">{{ application().interviewAt | dayTime: 'long' }}</p>
    <app-icon-line [icon]="mode">{{ t().modes[mode] }}</app-icon-line>
    <p class="small typed">{{ application().interviewLocation ?? t().linkToFollow }}</p>
    @if (link(); as link) {
      <ion-button fill="outline" [href]="link" (click)="$event.preventDefault(); links.open(link)">
        <ion-icon slot="start" name="video" /> {{ t().joinCall }}
      </ion-button>
    }
    <ng-content />
  `,
  styles: ':host { gap: 8px; }',
})
export class InterviewPanel {
  readonly application = input.required<Application>();

  protected readonly links = inject(ExternalLinks);
  protected readonly t = injectMessages(hiringMessages);
  protected readonly link = computed(() => {
    const { interviewMode, interviewLocation } = this.application();
    return interviewMode === 'video' ? callLinkIn(interviewLocation ?? '') : undefined;
  });
}
