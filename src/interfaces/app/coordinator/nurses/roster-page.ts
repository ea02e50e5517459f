import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonChip } from '@ionic/angular/ion-chip';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listNurses } from '#types/contract/nurses';
import { type ServiceType, serviceTypes } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Chip } from '#interfaces/app/ui/parts/chip';
import { type Choice, choicesOf } from '#interfaces/app/ui/parts/choice';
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
    Chip,
    DistrictPipe,
    EmptyState,
    Icon,
    IonButton,
    IonChip,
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
  private readonly dialogs = inject(Dialogs);
  private readonly choose = injectActionSheet();
  private readonly terms = injectMessages(termMessages);
  protected readonly t = injectMessages(rosterMessages);

  protected readonly query = signal('');
  protected readonly active = signal<'true' | 'false'>('true');
  protected readonly skill = signal<ServiceType | undefined>(undefined);
  protected readonly district = signal<string | undefined>(undefined);
  protected readonly filters = computed((): Choice<'true' | 'false'>[] => [
    { value: 'true', label: this.t().active },
    { value: 'false', label: this.t().inactive },
  ]);

  /** A search looks through everyone: whoever is on the phone may have left. */
  protected readonly nurses = injectPagedList((page) => {
    const filter = this.query() ? { q: this.query() } : { active: this.active() };
    const query = { ...filter, skill: this.skill(), district: this.district(), ...page };
    return this.api.call(listNurses, { query });
  });

  /** A tap on a filter that is on turns it off. */
  protected async chooseSkill(): Promise<void> {
    if (this.skill()) return this.skill.set(undefined);
    const choices = choicesOf(serviceTypes, this.terms().shortServices);
    this.skill.set(await this.choose({ heading: this.t().skills, choices }));
  }

  protected async chooseDistrict(): Promise<void> {
    if (this.district()) return this.district.set(undefined);
    const { DistrictPicker } = await import('#interfaces/app/ui/places/district-picker');
    const match = await this.dialogs.open(DistrictPicker, {
      heading: this.t().district,
      codes: [],
    });
    this.district.set(match?.district.code);
  }
}
