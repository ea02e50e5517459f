<app-page [heading]="t().heading" [back]="statusPage">
  @let fields = form.controls;
  @if (base() === undefined) {
    @if (loader.loading()) {
      <app-skeleton />
    } @else {
      <app-load-state [loader]="loader" />
    }
  }
  <form [appForm]="saving" [hidden]="base() === undefined">
    <h2 class="title">{{ t().aboutYou }}</h2>
    <app-text-field
      kind="name"
      autocomplete="name"
      [control]="fields.fullName"
      [label]="terms().fullName"
    />
    <app-date-field [control]="fields.dob" [label]="terms().dob" [max]="latestBirthDay()" />
    <app-text-field
      kind="phone"
      autocomplete="tel"
      [control]="fields.phone"
      [label]="terms().phone"
    />
    <app-district-field
      [control]="fields.district"
      [label]="terms().district"
      [hint]="t().districtHint"
    />

    <hr />
    <h2 class="title">{{ t().training }}</h2>
    <app-chips-field
      [control]="fields.qualification"
      [label]="terms().qualification"
      [choices]="qualifications()"
    />
    <app-photo-upload-field
      #degree
      purpose="degree"
      [control]="fields.degreeImageUrl"
      [label]="terms().degree"
      [hint]="t().degreeHint"
      [errors]="{ required: t().degreeRequired }"
    />
    <app-text-field
      kind="decimal"
      [control]="fields.experienceYears"
      [label]="terms().experience"
      [unit]="t().yearsUnit"
    />
    <app-chips-field
      [control]="fields.skills"
      [label]="terms().skills"
      [choices]="services()"
      [errors]="{ required: t().skillRequired }"
    />
    <app-text-field
      kind="multiline"
      optional
      [control]="fields.statement"
      [label]="terms().statement"
      [placeholder]="t().statementExample"
      [hint]="t().statementHint(statement().length, statementLimit)"
      [errors]="{ too_long: t().statementHint(statement().length, statementLimit) }"
    />
    <app-checkbox-field [control]="fields.honestyConfirmed" [label]="t().honesty" />
  </form>

  @if (degree.pending()) {
    <p footer class="small muted" role="status">{{ t().waitForPhoto }}</p>
  }
  @if (base() !== undefined) {
    <app-submit footer [submission]="saving" [disabled]="degree.pending()">
      {{ editing() ? actions().save : t().submit }}
    </app-submit>
  }
</app-page>
