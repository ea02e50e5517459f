<app-dialog [heading]="nurse() ? t().addOwn : t().title" [subheading]="nurse()?.name">
  <form [appForm]="saving">
    <app-select-field
      [control]="form.controls.service"
      [label]="t().service"
      [choices]="services()"
    />
    <div class="columns pair">
      <app-date-field
        [control]="form.controls.from"
        [label]="t().from"
        [hint]="rates().length === 0 ? t().firstHint : undefined"
      />
      @if (nurse()) {
        <app-date-field optional [control]="form.controls.until" [label]="t().until" />
      }
    </div>
    <app-chips-field [control]="form.controls.basis" [label]="t().basis" [choices]="bases()" />
    <app-amount-field [control]="form.controls.amount" [label]="t().amount" />
    <div class="columns pair">
      <app-text-field
        optional
        kind="integer"
        unit="%"
        [control]="form.controls.nightPercent"
        [label]="t().night"
        [hint]="t().nightHint"
      />
      <app-text-field
        optional
        kind="integer"
        unit="%"
        [control]="form.controls.holidayPercent"
        [label]="t().holiday"
        [hint]="t().holidayHint"
      />
    </div>
    <div class="columns pair">
      <app-amount-field optional [control]="form.controls.perExtraBaby" [label]="t().baby" />
      <app-amount-field
        optional
        [control]="form.controls.wastedTrip"
        [label]="t().trip"
        [hint]="t().tripHint"
      />
    </div>
  </form>
  @if (samples(); as samples) {
    <section class="panel" [attr.aria-label]="t().sample">
      <h3>{{ t().sample }}</h3>
      @for (sample of samples; track sample.name) {
        <p class="spread">
          {{ t().samples[sample.name] }}
          <span class="strong numeric">{{ sample.amount | money }}</span>
        </p>
      }
    </section>
  }
  @if (effect.failure()) {
    <app-notice footer tone="amber">{{ t().effectUnknown }}</app-notice>
  } @else if (effect.value()?.length) {
    <app-notice footer tone="amber" [heading]="t().effect">
      <ul class="effect numeric small" tabindex="0">
        @for (month of effect.value(); track month.month) {
          <li>
            {{ month.month + '-01' | day: 'month' }}:
            {{ t().effectOf(month.sessions, month.nurses) }},
            <span class="strong"
              >{{ month.difference > 0 ? '+' : '' }}{{ month.difference | money }}</span
            >
          </li>
        }
      </ul>
      @if (effect.value()?.[0]?.closed) {
        <p class="small">{{ t().effectClosed }}</p>
      }
    </app-notice>
  }
  <app-submit footer icon="check" [submission]="saving" />
</app-dialog>
