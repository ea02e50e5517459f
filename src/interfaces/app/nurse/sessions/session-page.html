<app-page
  back="/nurse/schedule"
  [heading]="session()?.customer?.motherName ?? t().title"
  [subheading]="babyLine()"
  [refresh]="refresh"
  [showing]="session()?.status"
>
  @if (session(); as session) {
    @if (session.conflict; as conflict) {
      <app-notice tone="amber" [heading]="t().conflicts[conflict]">{{
        t().conflictHint
      }}</app-notice>
    }
    @if (session.sync === 'declined') {
      <app-notice tone="amber" [heading]="t().declined">{{ session.declineReason }}</app-notice>
    }
    <app-session-alert
      [session]="session"
      [customer]="customer()"
      [alerts]="alerts()"
      [customerSessions]="record()?.sessions ?? []"
    />
    @if (isOpen()) {
      @for (alert of customerAlerts(); track alert.id) {
        <app-alert-notice [alert]="alert" [babyNames]="babyNames()" />
      }
    }

    <app-collect-notice [session]="session" />

    <ion-card class="stack">
      <div class="cluster tight">
        <app-session-badge [status]="session.status" />
        <app-sync-badge [session]="session" />
      </div>
      <div>
        <h2 class="title numeric">{{ session | span }} · {{ session.startAt | day: 'long' }}</h2>
        @if (nightEnd(); as end) {
          <p class="small muted">{{ t().overnight(end | day: 'long') }}</p>
        }
        @if (isOpen() && session.change?.kind === 'moved') {
          <p class="small muted">{{ t().movedFrom(session.change?.previousStartAt | dayTime) }}</p>
        }
      </div>
      <app-icon-line [icon]="serviceIcon(session.service)"
        ><span class="spread"
          >{{ session.service | service }} <app-session-number [session]="session" /></span
      ></app-icon-line>
      @if (!isHers()) {
        <app-icon-line icon="person">
          {{ session.nurseName ? t().colleague(session.nurseName) : t().unassigned }}
        </app-icon-line>
      }
      @if (session.customer; as customer) {
        @if (customer.address) {
          <app-icon-line icon="location">{{ customer | address }}</app-icon-line>
          @if (landmark(); as landmark) {
            <app-icon-line icon="home"
              ><span class="typed">{{ landmark }}</span></app-icon-line
            >
          }
          <app-icon-line icon="phone"
            ><a [href]="'tel:' + customer.phone">{{ customer.phone | phone }}</a></app-icon-line
          >
          <app-contact-buttons
            [withMotorbike]="isOpen()"
            [customer]="record()?.customer ?? customer"
          />
        }
      } @else {
        <p class="small muted">{{ t().accessEnded }}</p>
      }
    </ion-card>

    <app-own-requests [sessionId]="session.id" />

    @if (showsObservations()) {
      <ion-card class="stack">
        <h2>{{ observationWords().heading }}</h2>
        @if (hasObservations()) {
          <app-observation-list [session]="session" [babyNames]="babyNames()" />
        } @else {
          <p class="muted">{{ observationWords().none }}</p>
        }
      </ion-card>
    }

    @if (isOpen()) {
      @if (summary(); as summary) {
        <app-door-card
          [summary]="summary"
          [babies]="babies()"
          [officeNotes]="customer()?.notes ?? ''"
        />
        @if (summary.lastObserved; as previous) {
          <ion-card class="stack">
            <div>
              <h2>{{ observationWords().handover(previous.nurseName ?? '') }}</h2>
              <p class="small muted">
                {{ previous.startAt | day: 'long' }} · {{ previous | span }}
              </p>
            </div>
            <app-observation-list [session]="previous" [babyNames]="babyNames()" />
          </ion-card>
        }
      }
    } @else if (session.customer && session.status !== 'cancelled') {
      <ion-card class="stack">
        <div class="spread">
          <h2>{{ t().report }}</h2>
          <span class="small muted">{{
            session.recordedByOffice
              ? t().byOffice
              : (session.completedAt ?? session.missedAt | dayTime)
          }}</span>
        </div>
        <app-outcome [report]="session" [service]="session.service" [babyNames]="babyNames()" />
        @if (session.sync === 'pending') {
          <p class="small muted">{{ t().correctAfterSync }}</p>
        }
        @if (session.photoUrl ?? ownPhoto(); as photo) {
          <app-photo [src]="photo" [label]="words().photo" />
        }
      </ion-card>
    }

    @if (painted()) {
      <ion-list>
        @if (correctableUntil(); as until) {
          <ion-item routerLink="correct" [detail]="true"
            ><app-disc slot="start" icon="edit" /><ion-label
              >{{ words().correct }}
              <p>{{ t().correctUntil(until | dayTime) }}</p></ion-label
            >
          </ion-item>
        }
        @if (mayObserve() && !showsObservations()) {
          <ion-item routerLink="observe" [detail]="true">
            <app-disc slot="start" icon="thermometer" />
            <ion-label
              >{{ observationWords().add }}
              <p>{{ observationWords().addHint }}</p></ion-label
            >
          </ion-item>
        }
        @if (isHers()) {
          <ion-item routerLink="ask" [detail]="true">
            <app-disc slot="start" [icon]="isBeyondCorrecting() ? 'edit' : 'chat'" />
            <ion-label
              >{{ isBeyondCorrecting() ? t().askCorrection : t().ask }}
              @if (isBeyondCorrecting()) {
                <p>{{ t().askCorrectionHint }}</p>
              } @else if (session.status === 'scheduled') {
                <p>{{ t().askHint }}</p>
              }
            </ion-label>
          </ion-item>
        }
        @if (customer(); as customer) {
          <ion-item [routerLink]="['/nurse/customers', customer.id]" [detail]="true"
            ><app-disc slot="start" icon="people" /><ion-label>{{ t().customerRecord }}</ion-label>
          </ion-item>
        }
        @if (atTheDoor(); as customer) {
          <app-door-row [session]="session" [customer]="customer" />
        }
        @if (isOpen() && isHers()) {
          <ion-item routerLink="problem" [detail]="true"
            ><app-disc slot="start" tone="red" icon="alert" /><ion-label>{{
              t().reportProblem
            }}</ion-label>
          </ion-item>
        }
      </ion-list>
    }
  } @else if (agenda.state() === 'ready') {
    <app-load-state [loader]="found.fallback" />
  } @else {
    <app-agenda-gate />
  }

  @if (mayObserve() && showsObservations()) {
    <ion-button footer routerLink="observe">
      <ion-icon slot="start" name="add" /> {{ observationWords().add }}
    </ion-button>
  }
  @if (isOpen() && isHers() && session(); as session) {
    <app-session-action footer [session]="session" />
  }
</app-page>
