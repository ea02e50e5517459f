@let report = held().report;
@let isObservation = report.status === 'in_progress';
@let session = held().session;
<ion-card class="stack">
  <div class="spread">
    <h2>{{ isObservation ? t().observation : t().report }}</h2>
    @if (!isObservation) {
      <app-session-badge [status]="report.status" />
    }
  </div>
  <dl class="facts">
    <div>
      <dt>{{ t().nurse }}</dt>
      <dd>{{ names.full(held().nurseId, held().nurseName) }}</dd>
    </div>
    @for (
      time of [
        [t().time, report.startAt],
        [t().started, report.startedAt],
        [isObservation ? t().observed : t().ended, report.occurredAt],
        [t().received, held().heldAt],
      ];
      track $index
    ) {
      @if (time[1]) {
        <div>
          <dt>{{ time[0] }}</dt>
          <dd>{{ time[1] | dayTime }}</dd>
        </div>
      }
    }
    @if (invalidValues().length > 0) {
      <div class="differs">
        <dt>{{ t().invalidValues }}</dt>
        @for (value of invalidValues(); track $index) {
          <dd class="typed">{{ value }}</dd>
        }
      </div>
    }
  </dl>
  <hr />
  <app-outcome [report]="report" [service]="session?.service" [babyNames]="held().babyNames" />
  @if (held().photoUrl; as url) {
    <app-photo [src]="url" [label]="t().photo" />
  }
  <app-call-button [phone]="held().nursePhone">{{ t().callNurse }}</app-call-button>
</ion-card>

<div class="stack">
  @if (session) {
    <ion-card class="stack">
      <div class="spread">
        <h2>{{ t().session }}</h2>
        <app-session-badge [status]="session.status" />
      </div>
      <dl class="facts">
        <div [class.differs]="session.nurseId !== held().nurseId">
          <dt>{{ t().nurse }}</dt>
          <dd>{{ names.full(session.nurseId, session.nurseName ?? t().noNurse) }}</dd>
        </div>
        <div [class.differs]="report.startAt && report.startAt !== session.startAt">
          <dt>{{ t().time }}</dt>
          <dd>{{ session.startAt | dayTime }}</dd>
        </div>
        <div>
          <dt>{{ t().customer }}</dt>
          <dd>{{ session.customer?.motherName }}</dd>
        </div>
        <div>
          <dt>{{ t().service }}</dt>
          <dd>{{ session.service | service }}</dd>
        </div>
      </dl>
      @if (session.reportedAt) {
        <hr />
        <app-outcome
          [report]="session"
          [service]="session.service"
          [babyNames]="held().babyNames"
        />
      }
      <ion-button fill="outline" [routerLink]="['/coordinator/sessions', session.id]">
        {{ t().openSession }}
      </ion-button>
    </ion-card>
  }
  <ng-content />
</div>
