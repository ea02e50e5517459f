import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { LedgerLine } from '#lib/billing/ledger';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';

@Component({
  selector: 'app-ledger-list',
  imports: [DayPipe, IonItem, IonLabel, IonList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-list>
      @for (line of lines(); track line.id) {
        <ion-item
          [button]="!line.voided"
          [detail]="false"
          (click)="line.voided || chosen.emit(line)"
        >
          <ion-label>
            <span class="spread" [class.voided]="line.voided">
              <span>{{ line.title }}</span>
              <span class="numeric">{{ line.amount }}</span>
            </span>
            <p class="typed">{{ line.at | day: 'date' }}{{ line.detail && ' · ' + line.detail }}</p>
            @if (line.voided) {
              <p class="typed">{{ line.voided }}</p>
            }
          </ion-label>
        </ion-item>
      }
    </ion-list>
  `,
  styles: '.voided span { color: var(--muted); text-decoration: line-through; }',
})
export class LedgerList {
  readonly lines = input.required<readonly LedgerLine[]>();
  readonly chosen = output<LedgerLine>();
}
