import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { listClosures } from '#types/contract/leave';
import { closureMessages } from '#shared/messages/leave/closures';
import { Api } from '#services/device/api/api';
import { DaysPipe } from '#interfaces/app/ui/leave/days-pipe';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Row } from '#interfaces/app/ui/parts/row';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ClosureDialog } from './closure-dialog';

@Component({
  selector: 'app-closures-page',
  imports: [Badge, DaysPipe, Disc, EmptyState, Icon, LoadState, Page, RouterLink, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().closures" [refresh]="closures">
      <p class="muted">{{ t().purpose }}</p>
      <app-load-state [loader]="closures" [skeletons]="2" />
      <div class="list">
        @for (closure of closures.value(); track closure.id) {
          <a appRow [routerLink]="closure.id" [heading]="closure.name" [detail]="closure | days">
            <app-disc start icon="office" />
            @if (closure.affectedVisits) {
              <app-badge end tone="amber" icon="hourglass">{{
                t().undecided(closure.affectedVisits)
              }}</app-badge>
            }
          </a>
        }
      </div>
      @if (closures.value()?.length === 0) {
        <app-empty icon="office" [heading]="t().none" />
      }
      <button footer type="button" class="button main" (click)="add()">
        <app-icon name="add" /> {{ t().add }}
      </button>
    </app-page>
  `,
})
export class ClosuresPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  protected readonly t = injectMessages(closureMessages);
  protected readonly closures = injectLoader(() => this.api.all(listClosures));

  protected async add(): Promise<void> {
    const closure = await this.dialogs.open(ClosureDialog);
    if (closure?.affectedVisits)
      await this.navigation.forward(`/coordinator/closures/${closure.id}`);
    else if (closure) await this.closures.reload();
  }
}
