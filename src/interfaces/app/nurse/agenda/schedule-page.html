<app-page [heading]="heading()" [refresh]="refresh" [showing]="showing()">
  <div actions class="views">
    <!-- Ionic's segment is slow to start, and her next session must not wait for it. -->
    @defer (on idle) {
      <app-segment
        [label]="t().view"
        [choices]="views()"
        [value]="shownView()"
        (valueChange)="show(chosenDay(), $event)"
      />
    } @error {
      <!-- The signal dropped before it loaded. The strip still leads to every day. -->
    }
  </div>
  @if (byWeek()) {
    <div toolbar class="stepper">
      <ion-button fill="outline" [attr.aria-label]="t().previousWeek" (click)="show(step(-1))">
        <ion-icon slot="icon-only" name="back" />
      </ion-button>
      <p class="strong">
        {{ week.days()[0]?.day | day: 'dayMonth' }} – {{ week.days()[6]?.day | day: 'date' }}
      </p>
      <ion-button fill="outline" [attr.aria-label]="t().nextWeek" (click)="show(step(1))">
        <ion-icon slot="icon-only" name="forward" />
      </ion-button>
    </div>
  } @else {
    <app-week-strip toolbar [days]="week.days()" [chosen]="chosenDay()" (picked)="show($event)" />
  }

  <app-agenda-gate />
  @if (agenda.state() === 'ready') {
    <app-urgent-outcomes />
    <app-confirm-profile />
    @if (next(); as session) {
      <app-next-session [session]="session" />
    }
  }
  @if (agenda.state() === 'ready' && (painted() || !next())) {
    <app-sync-status />
    @defer (when requests().length > 0; prefetch on idle) {
      <app-request-news />
    } @error {
      <!-- With no signal, her requests still show on their sessions' pages. -->
    }
    <app-office-changes />
    <app-notifications-banner />

    @if (needsServer() && !week.fetched.value()) {
      @if (week.fetched.failure()) {
        <app-notice tone="grey" icon="offline">{{ t().outsideCache }}</app-notice>
      }
      <app-load-state [loader]="week.fetched" />
    } @else if (byWeek()) {
      @for (shown of shownDays(); track shown.day) {
        @if (weekPainted() || $first || (showsToday() && shown.day <= today())) {
          <app-week-day [shown]="shown" [folded]="showsToday() && shown.day < today()" />
        }
      }
    } @else {
      @if (shownDays()[0]?.onLeave) {
        <app-notice tone="grey" icon="moon">{{ t().onLeave }}</app-notice>
      }
      @for (session of daySessions(); track session.id) {
        <app-session-row [session]="session" [day]="chosenDay()" />
      }
      @if (shownDays()[0]?.sessions?.length === 0) {
        <app-empty
          icon="calendar"
          [heading]="t().noSessions(heading())"
          [text]="t().noSessionsHint"
        >
          <ion-button routerLink="/nurse/offers">{{ t().seeOffers }}</ion-button>
        </app-empty>
      }
      <div class="stepper">
        <ion-button fill="clear" (click)="show(step(-1))">
          <ion-icon slot="start" name="back" /> {{ step(-1) | day }}
        </ion-button>
        <ion-button fill="clear" (click)="show(step(1))">
          {{ step(1) | day }} <ion-icon slot="end" name="forward" />
        </ion-button>
      </div>
    }
    @if (!showsToday()) {
      <ion-button (click)="show(today())">{{ t().backToToday }}</ion-button>
    }

    @if (unreported().length > 0) {
      <section class="stack day tone-amber">
        <h2 class="toned">{{ t().unreported(unreported().length) }}</h2>
        @for (session of unreported(); track session.id) {
          <p class="small muted">{{ session.startAt | day: 'long' }}</p>
          <app-session-row [session]="session" [day]="startDayOf(session)" />
        }
      </section>
    }
  }
</app-page>
