import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { countOutreach } from '#types/contract/outreach';
import { outreachLists } from '#types/outreach/outreach';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Desk } from '../calendar/desk';

const POLL = { everyMs: 30_000 };

/** The lists that would drown Today as cards, as one row of numbers. */
@Component({
  selector: 'app-outreach-counts',
  imports: [IonButton, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'group', '[attr.aria-label]': 't().heading' },
  template: `
    @for (list of lists; track list) {
      @let count = counts.value()?.[list];
      <ion-button
        [class]="!count ? 'tone-grey' : list === 'untold' ? 'tone-amber' : ''"
        [routerLink]="list === 'enquiries' ? '/coordinator/enquiries' : '/coordinator/outreach'"
        [queryParams]="list === 'enquiries' ? null : { list }"
      >
        <span class="figure">
          <span class="count numeric">{{ count ?? '–' }}</span> {{ t().lists[list] }}
        </span>
      </ion-button>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(4rem, 1fr));
      gap: 4px;
    }
    ion-button {
      --padding-start: 2px;
      --padding-end: 2px;
      --padding-top: 4px;
      --padding-bottom: 4px;
    }
    .figure {
      font-size: 0.75rem;
      font-weight: 500;
      line-height: 1.2;
    }
    .count {
      display: block;
      font-size: var(--text-md);
      font-weight: 700;
    }
  `,
})
export class OutreachCounts {
  private readonly api = inject(Api);
  private readonly desk = inject(Desk);
  protected readonly t = injectMessages(outreachMessages);
  protected readonly lists = [...outreachLists, 'enquiries'] as const;
  protected readonly counts = injectLoader(() => {
    this.desk.follow();
    return this.api.call(countOutreach);
  }, POLL);
}
