import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  input,
  output,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { previewMessages } from '#shared/messages/booking/preview';
import { type ChangeRow, questionAbout, type RowEdit } from '#lib/booking/rows';
import { startOf, TypedStart } from '#lib/packages/typed-package';
import { timeAt, toIso } from '#lib/time/vietnam-time';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { TimeField } from '#interfaces/app/ui/fields/time-field';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectPickNurse } from '../../planner/pick-nurse';
import { onceLoaded } from '../once-loaded';

/** Gives one visit of a preview its own day, time or nurse, such as to get round a clash. */
@Component({
  selector: 'app-row-editor',
  imports: [DateField, IonButton, TimeField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  // Enter in these fields must not send the whole change.
  host: { class: 'stack', '(keydown.enter)': 'ignoreInFields($event)' },
  template: `
    <div class="columns">
      <app-date-field [control]="form.controls.day" [label]="t().day" />
      <app-time-field [control]="form.controls.clock" [label]="t().clock" />
    </div>
    <div class="columns">
      <ion-button (click)="chooseNurse()">{{ t().otherNurse }}</ion-button>
      <ion-button class="tone-grey" (click)="edited.emit({ skipped: true })">
        {{ t().leaveOut }}
      </ion-button>
    </div>
  `,
  styles: ':host { padding: 4px 10px 10px 0; } .columns:first-child { --min: 9.5rem; }',
})
export class RowEditor {
  readonly row = input.required<ChangeRow>();
  readonly customerId = input.required<string>();
  readonly edited = output<RowEdit>();

  private readonly pickNurse = injectPickNurse();
  protected readonly t = injectMessages(previewMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ day: '', clock: '' });

  constructor() {
    onceLoaded(this.row, (row) => this.form.setValue(startOf(row)));
    this.form.valueChanges.pipe(takeUntilDestroyed()).subscribe((typed) => {
      const start = TypedStart.safeParse(typed).data;
      if (start && this.form.dirty)
        this.edited.emit({ startAt: toIso(timeAt(start.day, start.clock)) });
    });
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => host.parentElement?.scrollIntoView({ block: 'nearest' }));
  }

  protected async chooseNurse(): Promise<void> {
    const row = this.row();
    const question = questionAbout(this.customerId(), [row]);
    const nurse = await this.pickNurse(question, { chosenId: row.nurseId });
    if (nurse) this.edited.emit({ nurse: { nurseId: nurse.nurseId, nurseName: nurse.nurseName } });
  }

  protected ignoreInFields(event: Event): void {
    if (event.target instanceof HTMLInputElement) event.preventDefault();
  }
}
