@let job = run.job();
<app-page back="/coordinator/settings" width="wide" [heading]="t().title">
  @if (!job) {
    <app-segment [label]="t().what" [choices]="kinds()" [(value)]="chosenKind" />
    <p class="muted">{{ t().intro[chosenKind()] }}</p>
    <app-source-picker [kind]="chosenKind()" (chosen)="run.open(chosenKind(), $event)" />
  } @else {
    @let status =
      job.stage === 'reading' ? t().reading : job.stage === 'previewed' ? t().nothingSaved : '';
    <app-row
      class="card"
      [heading]="job.file.name"
      [detail]="t().kinds[job.kind] + (status && ' · ' + status)"
    >
      <app-disc start icon="document" />
      <button
        end
        type="button"
        class="button outline"
        [disabled]="job.stage === 'importing'"
        (click)="startOver(job.kind)"
      >
        {{ job.stage === 'finished' ? t().another : t().otherFile }}
      </button>
    </app-row>

    @if (job.failure; as failure) {
      <app-notice tone="red">
        {{ explain(failure) }}
        @if (job.stage === 'previewed' && !isRefusal(failure)) {
          <button action type="button" class="button" (click)="run.preview()">
            {{ actions().retry }}
          </button>
        }
      </app-notice>
    }
    @if (job.stage === 'finished' && run.imported() > 0) {
      <app-notice tone="green" [heading]="t().finished(job.kind, run.imported())" />
    }
    @if (job.codes.length > 0) {
      <app-code-list [codes]="job.codes" />
    }
    <app-import-preview [job]="job" />
  }

  @if (job && job.preview && (job.preview.created > 0 || job.stage === 'finished')) {
    <div footer class="stack">
      @let total = job.preview.created;
      @if (job.stage === 'finished') {
        <div class="columns">
          <a class="button main" [routerLink]="['/coordinator', job.kind]">{{
            t().see[job.kind]
          }}</a>
          @if (job.kind === 'nurses') {
            <button type="button" class="button" (click)="startOver('customers')">
              {{ t().nowCustomers }}
            </button>
          }
        </div>
      } @else if (job.stage === 'importing' || job.stage === 'paused') {
        <label>
          <span class="strong numeric" role="status">{{
            t().progress(run.imported() | amount, total | amount)
          }}</span>
          <progress [max]="total" [value]="run.imported()"></progress>
        </label>
        @if (job.stage === 'paused') {
          <p class="small muted">{{ t().interrupted }}</p>
          <button type="button" class="button main" (click)="run.commit()">{{ t().goOn }}</button>
        } @else {
          <button type="button" class="button" aria-busy="true" (click)="run.pause()">
            {{ t().stop }}
          </button>
        }
      } @else {
        <button
          type="button"
          class="button main"
          [disabled]="job.stage === 'reading' || !!job.failure"
          (click)="run.commit()"
        >
          {{ t().start(job.kind, total) }}
        </button>
      }
    </div>
  }
</app-page>
