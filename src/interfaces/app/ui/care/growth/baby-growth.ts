import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Baby } from '#types/customers/customer';
import { growthMessages } from '#shared/messages/care/growth';
import { growthChart, zScoreAt } from '#lib/care/growth-chart';
import type { Measurement } from '#lib/care/measurements';
import { Badge } from '../../parts/badge';
import { Icon } from '../../parts/icon';
import { DayPipe } from '../../text/date-pipes';
import { injectLanguage, injectMessages } from '../../text/messages';
import { AmountPipe } from '../../text/number-pipes';
import { PlotView } from './plot-view';
import { temperaturePlot, weightPlot } from './plots';

@Component({
  selector: 'app-baby-growth',
  imports: [AmountPipe, Badge, DayPipe, Icon, IonButton, PlotView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './baby-growth.html',
  styles: `
    .weight {
      font-size: var(--text-xl);
      font-weight: 700;
    }
    .credit {
      font-size: var(--text-xs);
    }
    .table :is(th, td) {
      padding-inline: 4px;
    }
    tbody th {
      font-weight: 500;
      white-space: nowrap;
    }
  `,
})
export class BabyGrowth {
  readonly baby = input.required<Baby>();
  readonly measurements = input.required<readonly Measurement[]>();

  private readonly language = injectLanguage();
  private readonly signedFormat = computed(
    () =>
      new Intl.NumberFormat(this.language(), {
        signDisplay: 'exceptZero',
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
  );

  protected readonly showsTable = signal(false);
  protected readonly t = injectMessages(growthMessages);
  protected readonly chart = computed(() => growthChart(this.baby(), this.measurements()));
  protected readonly plots = computed(() => {
    const [chart, language] = [this.chart(), this.language()];
    return (
      chart && {
        weight: weightPlot(chart, language),
        temperature: temperaturePlot(chart, language),
      }
    );
  });
  protected readonly latest = computed(() =>
    this.measurements().findLast(({ babyWeightG }) => babyWeightG !== null),
  );
  protected readonly hasTemperatures = computed(() =>
    this.measurements().some(({ babyTempC }) => babyTempC !== null),
  );
  protected readonly rows = computed(() => {
    const babyWeightG = this.baby().birthWeightG;
    const birth = { time: null, ageDays: 0, babyWeightG, babyTempC: null, fromBirthPercent: null };
    return [...(babyWeightG === null ? [] : [birth]), ...this.measurements()].map((row) => ({
      ...row,
      zScore: zScoreAt(this.baby(), row),
    }));
  });

  protected signed(value: number): string {
    return this.signedFormat().format(value);
  }
}
