import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { PayLine, Payslip } from '#types/pay/payslip';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { MoneyPipe } from '../billing/money-pipe';
import { describeLine } from '#lib/pay/describe';
import { inParts } from '../loading/in-parts';
import { LoadMore } from '../loading/load-more';
import { Badge } from '../parts/badge';
import { DayPipe, DayTimePipe } from '../text/date-pipes';
import { injectLanguage, injectMessages } from '../text/messages';

@Component({
  selector: 'app-pay-lines',
  imports: [Badge, DayPipe, DayTimePipe, IonItem, IonLabel, IonList, LoadMore, MoneyPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <ion-list>
      @for (row of shown.items(); track $index) {
        @let line = row.line;
        <ion-item [button]="canChoose()(line)" [detail]="false" (click)="choose(line)">
          <ion-label>
            <div class="spread">
              <span>{{ row.title }}</span>
              <span class="strong numeric">{{
                line.amount === null ? '–' : (line.amount | money)
              }}</span>
            </div>
            <p>
              {{ line.sessionId ? (line.at | dayTime) : (line.at | day) }}
              @if (row.place) {
                · {{ row.place }}
              }
            </p>
            <p class="numeric">{{ row.workings.join(' · ') }}</p>
            <div class="cluster">
              @if (row.origin) {
                <app-badge tone="blue" icon="swap">{{ row.origin }}</app-badge>
              }
              @if (line.doubtful) {
                <app-badge icon="search">{{ t().doubtful }}</app-badge>
              }
              @if (remarkOn()(line); as remark) {
                <app-badge tone="teal" icon="chat">{{ remark }}</app-badge>
              }
            </div>
          </ion-label>
        </ion-item>
      }
    </ion-list>
    <app-load-more [list]="shown" />
  `,
  styles: '.cluster { margin-top: 4px; } .cluster:empty { display: none; }',
})
export class PayLines {
  readonly payslip = input.required<Payslip>();
  readonly canChoose = input<(line: PayLine) => boolean>(() => true);
  readonly remarkOn = input<(line: PayLine) => string | undefined>(() => undefined);
  readonly chosen = output<PayLine>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(payslipMessages);
  /** Latest first, below whatever needs explaining. */
  private readonly rows = computed(() =>
    [...this.payslip().lines]
      .reverse()
      .sort((a, b) => Number(isOrdinary(a)) - Number(isOrdinary(b)))
      .map((line) => ({ line, ...describeLine(line, this.language()) })),
  );
  protected readonly shown = inParts(this.rows, 30, () => this.payslip().month);

  protected choose(line: PayLine): void {
    if (this.canChoose()(line)) this.chosen.emit(line);
  }
}

function isOrdinary({ kind, change }: PayLine): boolean {
  return kind === 'session' && !change;
}
