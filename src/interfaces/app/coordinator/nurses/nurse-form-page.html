<app-page
  [back]="'/coordinator/nurses' + (id() ? '/' + id() : '')"
  [heading]="id() ? t().edit : t().add"
>
  <app-load-state [loader]="nurse" />
  @if (nurse.value() !== undefined) {
    <form [appForm]="saving">
      <app-text-field kind="name" [control]="form.controls.fullName" [label]="t().fullName" />
      <app-text-field
        kind="phone"
        [control]="form.controls.phone"
        [label]="t().phone"
        [hint]="id() ? t().editPhoneHint : t().newPhoneHint"
      />
      <app-district-field [control]="form.controls.districts" [label]="t().districts" />
      <app-chips-field [control]="form.controls.skills" [label]="t().skills" [choices]="skills()" />
      <app-weekdays-field [control]="form.controls.availableDays" [label]="t().days" />
      <app-hours-field [control]="form.controls.availableHours" [label]="t().hours" />
      <app-date-field [control]="form.controls.contractDate" [label]="t().contractDate" />
      <app-chips-field [control]="form.controls.kits" [label]="t().kits" [choices]="kits()" />
      <app-text-field
        optional
        [control]="form.controls.licenceNumber"
        [label]="credentials().licence"
      />
      <app-date-field
        optional
        [control]="form.controls.licenceExpiresOn"
        [label]="credentials().expiresOn"
        [hint]="credentials().expiresHint"
      />
    </form>
  }
  <app-number-holder footer [submission]="saving" [phone]="form.controls.phone" />
  <app-submit footer icon="check" [submission]="saving" [disabled]="nurse.value() === undefined">
    {{ id() ? actions().save : t().add }}
  </app-submit>
</app-page>
