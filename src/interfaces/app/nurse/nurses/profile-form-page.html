<app-page back="/nurse/profile" [heading]="t().edit">
  @if (profile()) {
    <form [appForm]="saving">
      <app-photo-upload-field
        optional
        purpose="profile"
        [control]="form.controls.photoUrl"
        [label]="t().photo"
      />
      <app-text-field
        kind="phone"
        autocomplete="tel"
        [control]="form.controls.phone"
        [label]="t().phone"
        [hint]="t().phoneHint"
      />
      <app-district-field [control]="form.controls.districts" [label]="t().districts" />
      <app-chips-field
        [control]="form.controls.skills"
        [label]="t().skills"
        [choices]="skills()"
        [hint]="t().matchingHint"
      />
      <app-weekdays-field [control]="form.controls.availableDays" [label]="t().days" />
      <app-hours-field [control]="form.controls.availableHours" [label]="t().hours" />
    </form>
  } @else {
    <app-agenda-gate />
  }
  @if (profile(); as profile) {
    <app-submit footer icon="check" [submission]="saving" [disabled]="!!photoField()?.pending()">
      {{ profile.confirmed ? actions().save : actions().confirm }}
    </app-submit>
  }
</app-page>
