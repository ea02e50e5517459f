import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listNurses } from '#types/contract/nurses';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Page } from '#interfaces/app/ui/page/page';
import { Badge } from '#interfaces/app/ui/parts/badge';
import type { Choice } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { Avatar } from '#interfaces/app/ui/photos/avatar';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';

@Component({
  selector: 'app-roster-page',
  imports: [
    Avatar,
    Badge,
    DistrictPipe,
    EmptyState,
    Icon,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    LoadMore,
    LoadState,
    Page,
    PhonePipe,
    RouterLink,
    SearchBox,
    Segment,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './roster-page.html',
  styles: `
    app-search-box {
      flex: 100 1 16rem;
    }
    app-segment {
      flex: 1 1 auto;
    }
    .about {
      flex: 1.3 1 14rem;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  `,
})
export class RosterPage {
  private readonly api = inject(Api);
  protected readonly t = injectMessages(rosterMessages);

  protected readonly query = signal('');
  protected readonly active = signal<'true' | 'false'>('true');
  protected readonly filters = computed((): Choice<'true' | 'false'>[] => [
    { value: 'true', label: this.t().active },
    { value: 'false', label: this.t().inactive },
  ]);

  /** A search looks through everyone: whoever is on the phone may have left. */
  protected readonly nurses = injectPagedList((page) => {
    const filter = this.query() ? { q: this.query() } : { active: this.active() };
    return this.api.call(listNurses, { query: { ...filter, ...page } });
  });
}
