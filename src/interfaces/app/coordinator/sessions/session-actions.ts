import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { actionsFor, type SessionAction } from '#lib/booking/actions';
import { Icon } from '#interfaces/app/ui/parts/icon';
import type { IconName } from '#interfaces/app/ui/parts/icons';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { SessionInSchedule } from '../booking/customer-schedule';
import { SessionChanges } from '../booking/session-changes';
import { injectReopen } from '../care/reopen';

const icons: Record<SessionAction, IconName> = {
  move: 'calendar',
  reassign: 'swap',
  offerAgain: 'megaphone',
  record: 'edit',
  extend: 'add',
  cancel: 'close',
  makeUp: 'repeat',
  waive: 'ban',
  reopen: 'refresh',
};

@Component({
  selector: 'app-session-actions',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'columns', '[hidden]': 'actions().length === 0' },
  template: `
    @for (action of actions(); track action) {
      <ion-button
        [class.primary]="$first && action !== 'extend' && action !== 'reopen'"
        [class.tone-red]="action === 'cancel'"
        (click)="run(action)"
      >
        <ion-icon slot="start" [name]="icons[action]" />
        {{ action === 'reassign' && !session().session.nurseId ? t().assign : t().actions[action] }}
      </ion-button>
    }
  `,
  styles:
    ':host { --min: max(7.5rem, 30%); } ion-button { --padding-start: 8px; --padding-end: 8px; }',
})
export class SessionActions {
  readonly session = input.required<SessionInSchedule>();
  readonly changed = output();

  private readonly changes = inject(SessionChanges);
  private readonly reopen = injectReopen();
  protected readonly t = injectMessages(deskSessionMessages);
  protected readonly icons = icons;
  protected readonly actions = computed(() =>
    this.session().customer.erasedAt ? [] : actionsFor(this.session().session),
  );

  protected async run(action: SessionAction): Promise<void> {
    const { session } = this.session();
    await (action === 'reopen' ? this.reopen(session) : this.changes[action](session.id));
    // Also when nothing was saved: the dialog may have found that a colleague got there first.
    this.changed.emit();
  }
}
