import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { Icon } from '#interfaces/app/ui/parts/icon';
import type { IconName } from '#interfaces/app/ui/parts/icons';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { actionsFor, type VisitAction } from '#lib/desk/changes/actions';
import { visitMessages } from '#shared/messages/coordinator/visit';
import type { Visit } from '../changes/family';
import { VisitChanges } from '../changes/visit-changes';

const icons: Record<VisitAction, IconName> = {
  move: 'calendar',
  reassign: 'swap',
  offerAgain: 'megaphone',
  record: 'edit',
  extend: 'add',
  cancel: 'close',
  makeUp: 'repeat',
  waive: 'ban',
};

@Component({
  selector: 'app-visit-actions',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'columns', '[hidden]': 'actions().length === 0' },
  template: `
    @for (action of actions(); track action) {
      <button
        type="button"
        class="button"
        [class.primary]="$first && action !== 'extend'"
        [class.tone-red]="action === 'cancel'"
        (click)="run(action)"
      >
        <app-icon [name]="icons[action]" />
        {{ action === 'reassign' && !visit().session.nurseId ? t().assign : t().actions[action] }}
      </button>
    }
  `,
  styles: ':host { --min: max(7.5rem, 30%); } .button { padding-inline: 8px; }',
})
export class VisitActions {
  readonly visit = input.required<Visit>();
  readonly changed = output();

  private readonly changes = inject(VisitChanges);
  protected readonly t = injectMessages(visitMessages);
  protected readonly icons = icons;
  protected readonly actions = computed(() =>
    this.visit().customer.erasedAt ? [] : actionsFor(this.visit().session),
  );

  protected async run(action: VisitAction): Promise<void> {
    await this.changes[action](this.visit().session.id);
    // Also when nothing was saved: the dialog may have found that a colleague got there first.
    this.changed.emit();
  }
}
