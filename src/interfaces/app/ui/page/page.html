<header [class.over]="scrolled()">
  <div class="column bar">
    <div class="lead">
      @if (back(); as back) {
        <button
          type="button"
          class="button plain icon back"
          [class.phone-only]="backOnPhoneOnly()"
          [attr.aria-label]="actions().back"
          (click)="navigation.back(back)"
        >
          <app-icon name="arrow-back" />
        </button>
      }
      <div class="grow">
        <h1 tabindex="-1" [class.inner]="back()">{{ heading() }}</h1>
        @if (subheading()) {
          <p class="subheading muted">{{ subheading() }}</p>
        }
      </div>
    </div>
    <div class="cluster slot"><ng-content select="[actions]" /></div>
  </div>
  <div class="column stack toolbar slot"><ng-content select="[toolbar]" /></div>
  <div role="status">
    @if (!online()) {
      <p class="offline"><app-icon name="offline" /> {{ states().offline }}</p>
    }
  </div>
</header>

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

<footer>
  <div class="column stack slot"><ng-content select="[footer]" /></div>
</footer>
