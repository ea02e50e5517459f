@let application = loader.value();
<app-page [heading]="t().heading" [back]="back()" [refresh]="loader">
  <ion-button fill="clear" actions routerLink="/account" [attr.aria-label]="t().account">
    <ion-icon slot="icon-only" name="person" />
  </ion-button>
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
      <ion-card class="stack">
        <p class="strong">{{ t().rejected }}</p>
        <div class="panel tone-grey">
          <p class="small toned">{{ terms().reason }}</p>
          <p class="typed">{{ application.rejectReason }}</p>
        </div>
        <p class="muted">{{ t().againHint }}</p>
      </ion-card>
    } @else {
      <app-step-tracker [application]="application">
        @if (application.status === 'interview_scheduled') {
          <app-interview-panel [application]="application">
            @if (
              application.interviewMode === 'office' && application.interviewLocation;
              as address
            ) {
              <app-directions-button
                [to]="{ address, district: '', lat: null, lng: null }"
                look="outline"
              />
            }
          </app-interview-panel>
        } @else if (
          application.status === 'interviewed' && application.trainingLocation;
          as address
        ) {
          <app-training-panel [application]="application">
            <app-directions-button
              [to]="{ address, district: '', lat: null, lng: null }"
              look="outline"
            />
          </app-training-panel>
        } @else {
          <p class="panel">{{ t().next[application.status] }}</p>
        }
      </app-step-tracker>
    }

    @if (application.status !== 'rejected') {
      <app-notifications-banner />
    }
    <ion-accordion-group
      ><ion-accordion value="open"
        ><ion-item slot="header"
          ><ion-label>{{ t().answers }}</ion-label></ion-item
        >
        <div slot="content" class="stack">
          <app-application-answers [application]="application" />
          @if (application.degreeImageUrl; as url) {
            @defer (on viewport) {
              <app-photo [src]="url" [label]="terms().degree" />
            } @placeholder {
              <div></div>
            }
          }
        </div> </ion-accordion
    ></ion-accordion-group>
    @if (mayEdit(application.status)) {
      <ion-button routerLink="/applicant/form"
        ><ion-icon slot="start" name="edit" /> {{ t().edit }}</ion-button
      >
    }
  }
  <app-call-button [phone]="officePhone()">{{ actions().callOffice }}</app-call-button>

  @if (application === null) {
    <ion-button footer class="main" routerLink="/applicant/form">{{
      draft.value() ? t().resume : t().apply
    }}</ion-button>
  } @else if (application?.status === 'rejected') {
    <ion-button footer class="main" routerLink="/applicant/form">{{ t().applyAgain }}</ion-button>
  }
</app-page>
