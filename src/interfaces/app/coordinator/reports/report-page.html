<app-page back="/coordinator/more" width="wide" [heading]="t().title" [refresh]="report">
  <app-month-picker actions class="laptop-only" [month]="chosenMonth()" />
  <button actions type="button" class="button outline" (click)="openExports()">
    {{ t().moreFiles }}
  </button>
  <button actions class="button primary laptop-only" [appDownload]="timesheet">
    {{ t().download }}
  </button>
  <app-month-picker toolbar class="phone-only" [month]="chosenMonth()" />

  <app-load-state [loader]="report" />
  @if (report.value(); as report) {
    @if (report.nurses.length === 0) {
      <app-empty icon="chart" [heading]="words().empty" [text]="words().emptyText" />
    } @else {
      <app-work-totals [totals]="report.totals" />
      @if (leftOpen(); as count) {
        <app-notice tone="amber" [heading]="t().leftOpen(count)">
          {{ t().leftOpenText }}
          <a routerLink="/coordinator/today">{{ t().openToday }}</a>
        </app-notice>
      }
      <button class="button main phone-only" [appDownload]="timesheet">{{ t().download }}</button>
      <app-work-charts [report]="report" />
      <div class="details">
        <app-nurse-table [report]="report" />
        <app-service-work [services]="report.services" />
      </div>
    }
  }
</app-page>
