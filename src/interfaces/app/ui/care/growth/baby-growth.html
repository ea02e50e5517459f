@if (latest(); as latest) {
  <p class="cluster">
    <span class="weight numeric">{{ latest.babyWeightG | amount }} g</span>
    @if (latest.fromBirthPercent !== null) {
      <app-badge [tone]="latest.fromBirthPercent < 0 ? 'grey' : 'green'">
        {{ t().fromBirth(signed(latest.fromBirthPercent)) }}
      </app-badge>
    }
  </p>
}
@if (plots(); as plots) {
  @if (latest()) {
    <figure class="stack tight">
      <figcaption class="small muted">
        {{ chart()?.startsAtBirth ? t().weightByAge : t().weightByDate }}
      </figcaption>
      <app-plot role="img" [attr.aria-label]="t().weightChart" [plot]="plots.weight" />
    </figure>
    <p class="credit muted">{{ chart()?.percentiles?.length ? t().bands : t().noBands }}</p>
  }
  @if (hasTemperatures()) {
    <figure class="stack tight">
      <figcaption class="small muted">{{ t().temperature }}</figcaption>
      <app-plot role="img" [attr.aria-label]="t().temperatureChart" [plot]="plots.temperature" />
    </figure>
  }
}

<ion-button
  fill="outline"
  [attr.aria-expanded]="showsTable()"
  (click)="showsTable.set(!showsTable())"
>
  <ion-icon slot="start" name="list" /> {{ t().table }}
</ion-button>
@if (showsTable()) {
  <div class="scroll-x" role="region" tabindex="0" [attr.aria-label]="t().table">
    <table class="table small">
      <thead>
        <tr>
          <th scope="col">{{ t().day }}</th>
          <th scope="col" class="end">{{ t().grams }}</th>
          <th scope="col" class="end">{{ t().change }}</th>
          <th scope="col" class="end">{{ t().zScore }}</th>
          <th scope="col" class="end">{{ t().degrees }}</th>
        </tr>
      </thead>
      <tbody>
        @for (row of rows(); track $index) {
          <tr>
            <th scope="row">
              {{ row.time === null ? t().atBirth : (row.time | day: 'dayMonth') }}
            </th>
            <td class="end">{{ row.babyWeightG | amount }}</td>
            <td class="end">
              {{ row.fromBirthPercent === null ? '' : signed(row.fromBirthPercent) + '%' }}
            </td>
            <td class="end">{{ row.zScore === null ? '' : signed(row.zScore) }}</td>
            <td class="end">{{ row.babyTempC | amount }}</td>
          </tr>
        }
      </tbody>
    </table>
  </div>
}
