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

<ion-accordion-group [value]="unfolded() ? 'open' : undefined" (ionChange)="followFold($event)"
  ><ion-accordion value="open"
    ><ion-item slot="header"
      ><ion-label>{{ t().more }}</ion-label>
      @if (foldedCount(); as count) {
        <app-badge tone="amber">{{ count }}</app-badge>
      }
    </ion-item>
    <div slot="content" class="stack">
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
    </div> </ion-accordion
></ion-accordion-group>
@if (!warnsAtReadings() && !unfolded()) {
  <ng-container [ngTemplateOutlet]="warning" />
}
