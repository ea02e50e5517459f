import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { previewMessages } from '#shared/messages/booking/preview';
import { type ChangeRow, changesAnything, type ChosenNurse } from '#lib/booking/rows';
import { describeClash, describeWarnings } from '#lib/booking/warnings';
import { formatDayTime } from '#lib/text/format/dates';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { DayPipe, DayTimePipe, SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { DeskNames } from '../../nurses/desk-names';
import type { ChangePreview } from './preview';
import { RowEditor } from './row-editor';

@Component({
  // An attribute, so that the list's children are real items.
  selector: 'li[appReviewRow]',
  imports: [DayPipe, DayTimePipe, Icon, IonButton, RowEditor, ServicePipe, SpanPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.clashing]': 'clash()' },
  templateUrl: './preview-row.html',
  styles: `
    :host {
      display: block;
      padding: 4px 4px 4px 14px;
    }
    :host(.clashing) {
      box-shadow: inset 4px 0 0 var(--red);
    }
    .line {
      display: flex;
      align-items: center;
      gap: 8px;
    }
    .grow {
      padding-block: 6px;
    }
    .struck {
      color: var(--muted);
      text-decoration: line-through;
    }
    .toned {
      display: flex;
      gap: 4px;
      margin-top: 2px;
    }
  `,
})
export class PreviewRow {
  readonly row = input.required<ChangeRow>();
  readonly preview = input.required<ChangePreview>();
  readonly customerId = input.required<string>();

  private readonly names = inject(DeskNames);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(previewMessages);
  protected readonly editing = computed(() => this.preview().editing() === this.row().key);
  protected readonly cancels = computed(() => this.row().change.kind === 'cancel');

  private readonly check = computed(() => this.preview().checks().get(this.row().key));
  protected readonly clash = computed(() => {
    const check = this.check();
    return check && describeClash(check, this.language());
  });
  protected readonly warnings = computed(() => {
    const check = this.check();
    return check ? describeWarnings(check, this.language()) : [];
  });

  /** "Trước: T4 20/01 · 09:00 · Ngọc Lan → Hải Yến" */
  protected readonly detail = computed(() => {
    const row = this.row();
    const { before, nurseName } = row;
    if (!changesAnything(row)) return before ? this.t().unchanged : this.t().leftOut;
    const from = before && row.reassigned ? `${this.nameOf(before)} → ` : '';
    return [
      before && row.moved && this.t().was(formatDayTime(before.startAt, this.language())),
      (before ?? nurseName) && from + this.nameOf(row),
    ]
      .filter(Boolean)
      .join(' · ');
  });

  protected skip(skipped: boolean): void {
    this.preview().edit(this.row().key, { skipped });
  }

  private nameOf({ nurseId, nurseName }: ChosenNurse): string {
    return nurseName ? this.names.short(nurseId, nurseName) : this.t().nobody;
  }
}
