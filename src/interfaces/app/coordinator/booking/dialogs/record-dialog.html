@let loaded = session.value();

<app-dialog [heading]="t().heading" [subheading]="loaded?.session | sessionTitle">
  <app-load-state [loader]="session" [skeletons]="2" />
  @if (refusal() === 'wrong_status') {
    <app-notice tone="amber">{{ t().closed }}</app-notice>
  }
  @if (loaded) {
    <form [appForm]="saving">
      <app-chips-field
        [control]="form.controls.status"
        [label]="t().result"
        [choices]="results()"
      />
      @if (refusal() === 'too_early') {
        <app-notice tone="amber">{{ t().notYet }}</app-notice>
      } @else {
        <app-notes-field
          [control]="form.controls.reason"
          [label]="t().reason[status()]"
          [phrases]="t().reasons[status()]"
        />
        @if (status() === 'completed') {
          @if (loaded.session.status === 'scheduled') {
            <app-nurse-field
              [control]="form.controls.nurse"
              [label]="t().doneBy"
              [placeholder]="loaded.session.nurseName ?? undefined"
              [allowClash]="true"
              [question]="{ sessionIds: [loaded.session.id] }"
            />
          }
          <div class="stack tight">
            <div class="columns">
              <app-time-field
                optional
                [control]="form.controls.startedAt"
                [label]="t().startedAt"
                [errors]="t().timeErrors"
              />
              <app-time-field
                optional
                [control]="form.controls.completedAt"
                [label]="t().completedAt"
                [errors]="t().timeErrors"
              />
            </div>
            <p class="small muted">{{ t().timesHint }}</p>
          </div>
          <app-outcome-fields
            [controls]="form.controls"
            [service]="loaded.session.service"
            [customer]="loaded.customer"
            [occasion]="occasion()"
          />
        }
      }
    </form>
  }
  @if (loaded) {
    <app-submit footer icon="check" [submission]="saving" [disabled]="!!refusal()">
      {{ t().confirm }}
    </app-submit>
  }
</app-dialog>
