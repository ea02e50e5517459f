@let application = loader.value();
<app-page [heading]="t().heading" [back]="back()" [refresh]="loader">
  <a actions class="button plain icon" routerLink="/account" [attr.aria-label]="t().account">
    <app-icon name="person" />
  </a>
  <app-load-state [loader]="loader" />

  @if (application === null) {
    <app-step-tracker [application]="null">
      <div class="panel stack tight">
        <p class="strong">{{ t().invitation }}</p>
        <p>{{ t().prepare }}</p>
      </div>
    </app-step-tracker>
  } @else if (application) {
    <div class="cluster" role="status">
      @if (step()) {
        <span class="muted">{{ step() }}</span>
      }
      <app-application-badge [status]="application.status" />
    </div>

    @if (application.status === 'rejected') {
      <div class="card stack">
        <p class="strong">{{ t().rejected }}</p>
        <div class="panel tone-grey">
          <p class="small toned">{{ terms().reason }}</p>
          <p class="typed">{{ application.rejectReason }}</p>
        </div>
        <p class="muted">{{ t().againHint }}</p>
      </div>
    } @else {
      <app-step-tracker [application]="application">
        @if (application.status === 'interview_scheduled') {
          <app-interview-panel [application]="application">
            @if (
              application.interviewMode === 'office' && application.interviewLocation;
              as address
            ) {
              <a
                class="button outline"
                [appDirections]="{ address, district: '', lat: null, lng: null }"
              ></a>
            }
          </app-interview-panel>
        } @else {
          <p class="panel">{{ t().next[application.status] }}</p>
        }
      </app-step-tracker>
    }

    @if (application.status !== 'rejected') {
      <app-notifications-banner />
    }
    <details class="card">
      <summary>{{ t().answers }}</summary>
      <div class="stack">
        <app-application-answers [application]="application" />
        @if (application.degreeImageUrl; as url) {
          @defer (on viewport) {
            <app-photo [src]="url" [label]="terms().degree" />
          } @placeholder {
            <div></div>
          }
        }
      </div>
    </details>
    @if (mayEdit(application.status)) {
      <a class="button" routerLink="/applicant/form"><app-icon name="edit" /> {{ t().edit }}</a>
    }
  }
  <a class="button" [appCall]="officePhone()">{{ actions().callOffice }}</a>

  @if (application === null) {
    <a footer class="button main" routerLink="/applicant/form">{{
      draft.value() ? t().resume : t().apply
    }}</a>
  } @else if (application?.status === 'rejected') {
    <a footer class="button main" routerLink="/applicant/form">{{ t().applyAgain }}</a>
  }
</app-page>
