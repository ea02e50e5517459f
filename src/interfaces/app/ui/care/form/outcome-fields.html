<ng-template #notes>
  <app-notes-field
    [control]="controls().motherNotes"
    [label]="rows().length === 0 ? t().careNotes : t().motherNotes"
    [phrases]="phrases()"
    [placeholder]="t().notePlaceholder"
    [errors]="notesErrors()"
  />
</ng-template>

<ng-template #warning>
  <app-care-warning
    [findings]="findings()"
    [babyNames]="babyNames()"
    [status]="online() || tellOffice() ? undefined : alertWords().unsentOffline"
    [tellOffice]="tellOffice()"
  />
</ng-template>

<ng-template #vitals>
  <app-vitals-fields [controls]="controls().vitals.controls" (keydown.enter)="focusNext($event)" />
</ng-template>

<ng-template #adultSigns>
  <app-danger-signs-field
    [control]="controls().dangerSigns"
    [label]="t().dangerSigns + ': ' + findingWords().subjects[adult() ? 'patient' : 'mother']"
    [signs]="adultSignList()"
    [warning]="warnsAt() === 'adultSigns' ? warning : null"
  />
</ng-template>

@if (adult()) {
  <ng-container [ngTemplateOutlet]="vitals" />
} @else if (notesFirst()) {
  <ng-container [ngTemplateOutlet]="notes" />
}
@for (row of rows(); track row.position) {
  <app-readings-fields
    [row]="row"
    [named]="babyNames().length > 1 || notesFirst()"
    [last]="lastReadings()[row.position]"
    [occasion]="occasion()"
    (moved)="moveToIssues(row, $event)"
    (keydown.enter)="focusNext($event)"
  />
}
@if (warnsAt() === 'readings') {
  <ng-container [ngTemplateOutlet]="warning" />
}
@if (!notesFirst()) {
  <ng-container [ngTemplateOutlet]="notes" />
}

@if (painted()) {
  @if (!adult()) {
    <ion-accordion-group>
      <ion-accordion value="open">
        <ion-item slot="header">
          <ion-label>{{ t().vitalsOfMother }}</ion-label>
          @if (vitalsCount(); as count) {
            <app-badge tone="grey">{{ count }}</app-badge>
          }
        </ion-item>
        <div slot="content" class="stack">
          <ng-container [ngTemplateOutlet]="vitals" />
        </div>
      </ion-accordion>
    </ion-accordion-group>
    @if (warnsAt() === 'motherVitals') {
      <ng-container [ngTemplateOutlet]="warning" />
    }
  }

  <ion-accordion-group [value]="unfolded() ? 'open' : undefined" (ionChange)="followFold($event)">
    <ion-accordion value="open">
      <ion-item slot="header">
        <ion-label>{{ t().more }}</ion-label>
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
        @if (unnamedSigns().length > 0) {
          <app-danger-signs-field
            [control]="controls().dangerSigns"
            [label]="t().dangerSigns + ': ' + unnamedBaby()"
            [signs]="unnamedSigns()"
            [warning]="warnsAt() === 'adultSigns' ? warning : null"
          />
        }
        @if (notesFirst()) {
          <ng-container [ngTemplateOutlet]="adultSigns" />
        }
        @for (row of rows(); track row.position) {
          <app-danger-signs-field
            [control]="row.controls.babySigns"
            [label]="t().dangerSigns + ': ' + row.name"
            [signs]="babySigns"
            [warning]="warnsAt() === row.position ? warning : null"
          />
        }
        @if (!notesFirst()) {
          <ng-container [ngTemplateOutlet]="adultSigns" />
        }
      </div>
    </ion-accordion>
  </ion-accordion-group>
  @if (warnsAt() === 'end') {
    <ng-container [ngTemplateOutlet]="warning" />
  }
}
