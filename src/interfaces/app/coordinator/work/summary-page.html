<app-page back="/coordinator/more" width="wide" [heading]="t().title" [refresh]="summary">
  <app-month-picker actions class="laptop-only" [month]="chosenMonth()" />
  <ion-button actions fill="outline" (click)="openExports()">
    {{ t().moreFiles }}
  </ion-button>
  <app-download-button actions look="primary" class="laptop-only" [file]="timesheet">
    {{ t().download }}
  </app-download-button>
  <app-month-picker toolbar class="phone-only" [month]="chosenMonth()" />

  <app-takings-card [month]="chosenMonth()" />
  <app-load-state [loader]="summary" />
  @if (summary.value(); as summary) {
    @if (summary.nurses.length === 0) {
      <app-empty icon="chart" [heading]="words().empty" [text]="words().emptyText" />
    } @else {
      @if (isPaying()) {
        <app-month-margin [month]="summary.month" />
      }
      <app-work-totals [totals]="summary.totals" />
      @if (leftOpen(); as count) {
        <app-notice tone="amber" [heading]="t().leftOpen(count)">
          {{ t().leftOpenText }}
          <a routerLink="/coordinator/today">{{ t().openToday }}</a>
        </app-notice>
      }
      <app-download-button look="main" class="phone-only" [file]="timesheet">
        {{ t().download }}
      </app-download-button>
      <app-work-charts [summary]="summary" />
      <div class="details">
        <app-nurse-table [summary]="summary" />
        <app-service-work [services]="summary.services" />
      </div>
    }
  }
</app-page>
