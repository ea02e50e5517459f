@let job = run.job();
<app-page back="/coordinator/settings" width="wide" [heading]="t().title">
  @if (!job) {
    <app-segment [label]="t().what" [choices]="kinds()" [(value)]="chosenKind" />
    <p class="muted">{{ t().intro[chosenKind()] }}</p>
    <app-source-picker [kind]="chosenKind()" (chosen)="run.open(chosenKind(), $event)" />
  } @else {
    @let status =
      job.stage === 'reading' ? t().reading : job.stage === 'previewed' ? t().nothingSaved : '';
    <ion-list>
      <ion-item>
        <app-disc slot="start" icon="document" />
        <ion-label>
          {{ job.file.name }}
          <p>{{ t().kinds[job.kind] + (status && ' · ' + status) }}</p>
        </ion-label>
        <ion-button
          fill="outline"
          [disabled]="job.stage === 'importing'"
          (click)="startOver(job.kind)"
        >
          {{ job.stage === 'finished' ? t().another : t().otherFile }}
        </ion-button>
      </ion-item>
    </ion-list>

    @if (job.failure; as failure) {
      <app-notice tone="red">
        {{ explain(failure) }}
        @if (job.stage === 'previewed' && !isRefusal(failure)) {
          <ion-button action (click)="run.preview()">
            {{ actions().retry }}
          </ion-button>
        }
      </app-notice>
    }
    @if (job.stage === 'finished' && run.imported() > 0) {
      <app-notice tone="green" [heading]="t().finished(job.kind, finishedCount())" />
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
          <ion-button
            class="main"
            (click)="isFirst($event) && navigation.forward('/coordinator/' + job.kind)"
          >
            {{ t().see[job.kind] }}
          </ion-button>
          @if (job.kind === 'nurses') {
            <ion-button (click)="isFirst($event) && startOver('customers')">
              {{ t().nowCustomers }}
            </ion-button>
          }
        </div>
      } @else if (job.stage === 'importing' || job.stage === 'paused') {
        @let progress = t().progress(run.imported() | amount, total | amount);
        <p class="strong numeric" role="status">{{ progress }}</p>
        <ion-progress-bar [attr.aria-label]="progress" [value]="run.imported() / total" />
        @if (job.stage === 'paused') {
          <p class="small muted">{{ t().interrupted }}</p>
          <ion-button class="main" (click)="run.commit()">
            {{ t().goOn }}
          </ion-button>
        } @else {
          <ion-button aria-busy="true" (click)="isFirst($event) && run.pause()">
            {{ t().stop }}
          </ion-button>
        }
      } @else {
        <ion-button
          class="main"
          [disabled]="job.stage === 'reading' || !!job.failure"
          (click)="run.commit()"
        >
          {{ t().start(job.kind, job.preview.people) }}
        </ion-button>
      }
    </div>
  }
</app-page>
