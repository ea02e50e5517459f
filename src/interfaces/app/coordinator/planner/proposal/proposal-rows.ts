import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  output,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import type { DraftRow } from '#lib/planner/draft';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ProposalRow } from './proposal-row';

/** A part of a proposal. A long one is drawn a stretch at a time. */
@Component({
  selector: 'app-proposal-rows',
  imports: [IonButton, ProposalRow],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <h2>{{ heading() }}</h2>
    <ul class="list">
      @for (row of shown(); track row.index) {
        <li>
          <app-proposal-row
            [row]="row"
            (changeNurse)="changeNurse.emit(row)"
            (toggled)="toggled.emit(row)"
          />
        </li>
      }
    </ul>
    @if (shown().length < rows().length) {
      <ion-button (click)="count.set(count() + 100)">
        {{ actions().showMore }}
      </ion-button>
    }
  `,
  styles: ':host { margin-top: 8px; container-type: inline-size; }',
})
export class ProposalRows {
  readonly heading = input.required<string>();
  readonly rows = input.required<DraftRow[]>();
  readonly firstCount = input.required<number>();
  readonly changeNurse = output<DraftRow>();
  readonly toggled = output<DraftRow>();

  protected readonly actions = injectMessages(actionMessages);
  protected readonly count = linkedSignal(this.firstCount);
  /** A stale row always shows, however far down it stands. */
  protected readonly shown = computed(() =>
    this.rows().filter((row, position) => position < this.count() || row.stale),
  );
}
