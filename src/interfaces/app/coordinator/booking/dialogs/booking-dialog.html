@let kind = request().kind;
@let loaded = schedule.value();
@let madeUp = kind === 'makeUp' && loaded?.session?.makeUp === 'booked';
@let count = preview.included().length;

<app-dialog size="wide" [heading]="t().headings[kind]" [subheading]="loaded?.customer?.motherName">
  <app-load-state [loader]="schedule" [skeletons]="3" />
  @if (madeUp) {
    <app-notice tone="amber">{{ t().alreadyMadeUp }}</app-notice>
  } @else if (loaded && filled()) {
    <form [appForm]="saving">
      <app-two-panes>
        <div class="stack">
          @if (loaded.namedPackages.length > 0) {
            <app-named-package-field
              [control]="form.controls.namedPackageId"
              [packages]="loaded.namedPackages"
              [chosen]="named()"
            />
          }
          @if (kind !== 'makeUp' && !named()) {
            <div class="what">
              <app-select-field
                [control]="form.controls.service"
                [label]="t().service"
                [choices]="services()"
              />
              <app-text-field
                kind="integer"
                [control]="form.controls.count"
                [label]="t().count"
                [errors]="{ out_of_range: t().countRange(maxCount) }"
              />
            </div>
          }
          @if (single() && typed().parts.length === 0) {
            <app-free-times
              [controls]="form.controls"
              [typed]="typed()"
              [schedule]="loaded"
              [nurse]="nurse()"
            />
          }
          <app-timing-fields
            [controls]="form.controls"
            [dayLabel]="single() ? undefined : t().firstDay"
            [withDuration]="!named()"
          />
          @if (kind === 'book' && !named()) {
            <app-part-fields
              [control]="form.controls.parts"
              [typed]="typed().parts"
              [after]="typed()"
            />
          }
          @if (!single() || typed().weekdays.length === 0) {
            <app-weekdays-field [control]="form.controls.weekdays" [label]="t().weekdays" />
          }
          <app-chips-field
            [control]="form.controls.staffing"
            [label]="t().staffing"
            [choices]="staffings()"
            [hint]="t().staffingHints[typed().staffing]"
          />
          <app-nurse-field
            [hidden]="typed().staffing !== 'assign'"
            [control]="form.controls.nurse"
            [label]="words().nurse"
            [question]="question()"
            [allowClash]="preview.rows().length > 1"
          />
          @if (!single() && nurse(); as first) {
            <app-alternates
              [first]="first"
              [rows]="preview.rows()"
              [customerId]="loaded.customer.id"
              [(nurses)]="alternates"
            />
          }
          @if (kind !== 'makeUp') {
            <app-pricing-fields
              [control]="form.controls.pricing"
              [typed]="typed().pricing"
              [quote]="preview.quote()"
              [extending]="kind === 'extend'"
            />
          }
        </div>
        <app-preview-list [preview]="preview" [customerId]="loaded.customer.id">
          @if (skippedClosures(); as names) {
            <app-notice tone="blue" icon="calendar">{{ t().skipped(names) }}</app-notice>
          }
        </app-preview-list>
      </app-two-panes>
    </form>
  }
  @if (unpublishable(); as reason) {
    <app-notice footer tone="amber">{{ reason }}</app-notice>
  }
  @if (filled() && !madeUp) {
    <app-preview-submit
      footer
      [preview]="preview"
      [submission]="saving"
      [pricing]="money().pricing"
      [blocked]="!!unpublishable() || (count === 0 && preview.rows().length > 0)"
    >
      {{ count ? t().confirm[typed().staffing](count) : t().headings[kind] }}
    </app-preview-submit>
  }
</app-dialog>
