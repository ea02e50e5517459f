<app-page [heading]="t().ask" [subheading]="about()" [back]="address()">
  @if (open()) {
    @let kind = typed().kind;
    <form [appForm]="saving">
      <app-chips-field [control]="form.controls.kind" [label]="asking().kind" [choices]="kinds()" />
      @if (kind === 'late') {
        <app-chips-field
          [control]="form.controls.minutes"
          [label]="asking().minutes"
          [choices]="delays()"
        />
      } @else if (kind === 'hand_back' && scopes().length > 1) {
        <app-chips-field
          [control]="form.controls.rest"
          [label]="asking().which"
          [choices]="scopes()"
        />
      } @else if (kind === 'other_time') {
        <div class="columns" style="--min: 9.5rem">
          <app-date-field
            [control]="form.controls.day"
            [label]="asking().day"
            [min]="clock.today()"
          />
          <app-time-field
            [control]="form.controls.clock"
            [label]="asking().time"
            [errors]="{ required: asking().timeOrNote }"
          />
        </div>
      }
      @if (kind) {
        <app-notes-field
          [control]="form.controls.note"
          [label]="asking().notes[kind]"
          [phrases]="asking().phrases[kind]"
          [optional]="plannedKinds.includes(kind)"
        />
      }
      @if (kind === 'hand_back' || kind === 'other_time') {
        <app-notice tone="blue">{{ asking().stillYours }}</app-notice>
      }
    </form>
  } @else {
    <app-form-closed [found]="found" />
  }
  @if (open()) {
    <app-submit footer [submission]="saving">{{ asking().send }}</app-submit>
  }
</app-page>
