<ion-header class="ion-no-border" [class.over]="scrolled()">
  <ion-toolbar>
    <div class="column bar">
      <div class="lead">
        @if (back(); as back) {
          <ion-back-button
            [class.phone-only]="backOnPhoneOnly()"
            [defaultHref]="back"
            [text]="actions().back"
          />
        }
        <ion-title>
          <h1 tabindex="-1" [class.long]="heading().length > longHeading">{{ heading() }}</h1>
          @if (subheading()) {
            <p class="subheading muted">{{ subheading() }}</p>
          }
        </ion-title>
      </div>
      <div class="cluster slot"><ng-content select="[actions]" /></div>
    </div>
  </ion-toolbar>
  <div class="column stack toolbar slot"><ng-content select="[toolbar]" /></div>
  <div role="status">
    @if (!online()) {
      <p class="offline"><ion-icon name="offline" /> {{ states().offline }}</p>
    }
  </div>
</ion-header>

<ion-content [scrollEvents]="true" (ionScroll)="scrolled.set($event.detail.scrollTop > 4)">
  @if (refresh()) {
    <ng-container>
      @defer (on timer(2s)) {
        <ion-refresher slot="fixed" (ionRefresh)="reload($event.target)">
          <ion-refresher-content />
        </ion-refresher>
      } @error {
        <!-- The signal dropped before it loaded. Screens also refresh by themselves. -->
      }
    </ng-container>
  }
  <!-- Focusable, so that a keyboard can scroll a page that holds only text. -->
  <div class="column stack body" tabindex="0"><ng-content /></div>
</ion-content>

<ion-footer class="ion-no-border">
  <div class="column stack slot"><ng-content select="[footer]" /></div>
</ion-footer>
