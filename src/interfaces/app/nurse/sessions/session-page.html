<app-page
  back="/nurse/schedule"
  [heading]="visit()?.customer?.motherName ?? t().title"
  [subheading]="babyLine()"
  [refresh]="refresh"
  [showing]="visit()?.status"
>
  @if (visit(); as visit) {
    @if (visit.conflict; as conflict) {
      <app-notice tone="amber" [heading]="t().conflicts[conflict]">{{
        t().conflictHint
      }}</app-notice>
    }
    @if (visit.sync === 'declined') {
      <app-notice tone="amber" [heading]="t().declined">{{ visit.declineReason }}</app-notice>
    }
    @if (isOpen()) {
      @for (alert of familyAlerts(); track alert.id) {
        <app-alert-notice [alert]="alert" [babyNames]="babyNames()" />
      }
    } @else {
      <app-visit-alert
        [visit]="visit"
        [customer]="customer()"
        [alerts]="family()?.alerts ?? agenda.alerts()"
      />
    }

    <section class="card stack">
      <div class="cluster tight">
        <app-session-badge [status]="visit.status" />
        <app-sync-badge [visit]="visit" />
      </div>
      <div>
        <h2 class="title numeric">{{ visit | span }} · {{ visit.startAt | day: 'long' }}</h2>
        @if (nightEnd(); as end) {
          <p class="small muted">{{ t().overnight(end | day: 'long') }}</p>
        }
        @if (isOpen() && visit.change?.kind === 'moved') {
          <p class="small muted">{{ t().movedFrom(visit.change?.previousStartAt | dayTime) }}</p>
        }
      </div>
      <app-icon-line [icon]="serviceIcon(visit.service)"
        ><span class="spread"
          >{{ visit.service | service }} <app-visit-number [visit]="visit" /></span
      ></app-icon-line>
      @if (!isHers()) {
        <app-icon-line icon="person">
          {{ visit.nurseName ? t().colleague(visit.nurseName) : t().unassigned }}
        </app-icon-line>
      }
      @if (visit.customer; as customer) {
        @if (customer.address) {
          <app-icon-line icon="location">{{ customer | address }}</app-icon-line>
          <app-icon-line icon="phone"
            ><a [href]="'tel:' + customer.phone">{{ customer.phone | phone }}</a></app-icon-line
          >
          <app-contact-buttons [withMotorbike]="isOpen()" [customer]="customer" />
        }
      } @else {
        <p class="small muted">{{ t().accessEnded }}</p>
      }
    </section>

    @if (isOpen()) {
      @if (summary(); as summary) {
        <app-door-card
          [summary]="summary"
          [babyNames]="babyNames()"
          [officeNotes]="customer()?.notes ?? ''"
        />
      }
    } @else if (visit.customer && visit.status !== 'cancelled') {
      <section class="card stack">
        <div class="spread">
          <h2>{{ t().report }}</h2>
          <span class="small muted">{{ visit.completedAt ?? visit.missedAt | dayTime }}</span>
        </div>
        <app-outcome [report]="visit" [service]="visit.service" [babyNames]="babyNames()" />
        @if (visit.sync === 'pending') {
          <p class="small muted">{{ t().correctAfterSync }}</p>
        }
        @if (visit.photoUrl ?? ownPhoto(); as photo) {
          <app-photo [src]="photo" [label]="words().photo" />
        }
      </section>
    }

    <div class="list">
      @if (correctableUntil(); as until) {
        <a
          appRow
          routerLink="correct"
          [heading]="words().correct"
          [detail]="t().correctUntil(until | dayTime)"
        >
          <app-disc start icon="edit" />
        </a>
      }
      @if (customer(); as customer) {
        <a appRow [routerLink]="['/nurse/customers', customer.id]" [heading]="t().customerRecord">
          <app-disc start icon="people" />
        </a>
      }
      @if (isOpen() && isHers()) {
        <a appRow routerLink="problem" [heading]="t().reportProblem">
          <app-disc start tone="red" icon="alert" />
        </a>
      }
    </div>
  } @else if (agenda.state() === 'ready') {
    <app-load-state [loader]="found.fallback" />
  } @else {
    <app-agenda-gate />
  }

  @if (isOpen() && isHers() && visit(); as visit) {
    <app-visit-action footer [visit]="visit" />
  }
</app-page>
