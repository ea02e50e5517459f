@let application = loader.value();
<app-page
  width="wide"
  back="/coordinator/applications"
  [heading]="application?.fullName ?? t().heading"
  [refresh]="loader"
>
  <a actions class="button" [appCall]="application?.phone"></a>
  <app-load-state [loader]="loader" />

  @if (application) {
    <div class="panes">
      <section class="stack">
        <div class="spread heading">
          <h2>{{ t().answers }}</h2>
        </div>
        <div class="card stack">
          <app-application-answers [application]="application" />
          @if (application.degreeImageUrl; as url) {
            <app-photo [src]="url" [label]="terms().degree" />
          }
        </div>
      </section>

      <div class="stack">
        <div class="spread heading">
          <h2>{{ t().progress }}</h2>
          <app-application-badge role="status" [status]="application.status" />
        </div>
        @if (application.status === 'rejected') {
          <app-notice tone="grey" [heading]="terms().reason">
            <span class="typed">{{ application.rejectReason }}</span>
          </app-notice>
        } @else {
          <app-step-tracker [application]="application">
            @if (application.status === 'interview_scheduled') {
              <app-interview-panel [application]="application">
                <button type="button" class="button outline" (click)="setInterview(application)">
                  <app-icon name="calendar" /> {{ t().moveInterview }}
                </button>
              </app-interview-panel>
            } @else if (application.status === 'contracted') {
              <a class="button" [routerLink]="['/coordinator/nurses', application.userId]">{{
                t().openNurse
              }}</a>
            }
          </app-step-tracker>
          <button type="button" class="button outline tone-red" (click)="reject(application)">
            <app-icon name="ban" /> {{ t().reject }}
          </button>
        }

        @if (application.others.length > 0) {
          <h2>{{ t().others }}</h2>
          <div class="list">
            @for (other of application.others; track other.id) {
              <a
                appRow
                [routerLink]="['/coordinator/applications', other.id]"
                [heading]="terms().submittedOn(other.createdAt | day: 'date')"
                [detail]="other.rejectReason"
              >
                <app-application-badge end [status]="other.status" />
              </a>
            }
          </div>
        }
      </div>
    </div>
  }

  @if (application && next(); as status) {
    <button
      footer
      type="button"
      class="button main"
      [attr.aria-busy]="moving.busy()"
      (click)="advance(application, status)"
    >
      {{ t().actions[status] }}
    </button>
  }
</app-page>
