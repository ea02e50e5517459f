<ng-template #notes>
  <app-notes-field
    [control]="controls().motherNotes"
    [label]="adult() ? t().careNotes : t().motherNotes"
    [phrases]="t().phrases[service()] || []"
    [placeholder]="t().notePlaceholder"
    [errors]="adult() ? { outcome_required: t().careNotesRequired } : {}"
  />
</ng-template>

<ng-template #warning>
  <app-care-warning
    [findings]="findings()"
    [babyNames]="babyNames()"
    [status]="online() ? undefined : alertWords().unsentOffline"
  />
</ng-template>

@if (notesFirst()) {
  <ng-container [ngTemplateOutlet]="notes" />
}
@for (row of rows(); track $index) {
  <app-readings-fields
    [controls]="row.controls"
    [baby]="row.baby"
    [named]="$count > 1 || notesFirst()"
    [last]="lastReadings()[$index]"
    [alarming]="row.alarming"
    [outOfRange]="row.outOfRange"
    (moved)="moveToIssues(row, $event)"
    (keydown.enter)="focusNext($event)"
  />
}
@if (warnsAtReadings()) {
  <ng-container [ngTemplateOutlet]="warning" />
}
@if (!notesFirst()) {
  <ng-container [ngTemplateOutlet]="notes" />
}

<details #more class="card" [open]="unfolded()" (toggle)="unfolded.set(more.open)">
  <summary>
    <span class="grow">{{ t().more }}</span>
    @if (foldedCount(); as count) {
      <app-badge tone="amber">{{ count }}</app-badge>
    }
  </summary>
  <div class="stack">
    <app-text-field kind="multiline" [control]="controls().issues" [label]="t().issues" />
    @if (typed().tempOutOfRange) {
      <app-checkbox-field
        [control]="controls().tempOutOfRange"
        [label]="findingWords().tempOutOfRange"
      />
    }
    <app-danger-signs-field
      [control]="controls().dangerSigns"
      [label]="t().dangerSigns"
      [service]="service()"
      [warning]="warnsAtReadings() ? null : warning"
    />
  </div>
</details>
@if (!warnsAtReadings() && !unfolded()) {
  <ng-container [ngTemplateOutlet]="warning" />
}
