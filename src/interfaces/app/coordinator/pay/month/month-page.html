<app-page back="/coordinator/more" [heading]="t().title" [refresh]="pay">
  <ion-button actions fill="outline" routerLink="/coordinator/pay/rates">{{
    rates().title
  }}</ion-button>
  <app-month-picker toolbar [month]="chosenMonth()" />

  <app-load-state [loader]="pay" />
  @if (pay.value(); as month) {
    @if (overdue(); as earlier) {
      <app-notice compact tone="amber" [heading]="t().earlierOpen(earlier + '-01' | day: 'month')">
        <ion-button action (click)="show(earlier)">{{ t().openEarlier }}</ion-button>
      </app-notice>
    }
    @if (month.status === 'none') {
      <app-empty icon="wallet" [heading]="words().notPaying" [text]="rates().firstHint" />
    } @else {
      <div class="columns figures">
        <app-figure
          class="tone-teal"
          [label]="month.closedAt ? words().total : words().soFar"
          [value]="month.total | money"
        />
        @if (month.closedAt) {
          <app-figure [label]="t().toPay" [value]="toPay() | money" />
        } @else {
          <app-figure [label]="t().nurses" [value]="month.nurses.length | amount" />
        }
      </div>
      @if (month.closedAt) {
        @if (withoutAccount(); as count) {
          <app-notice tone="amber" [heading]="t().withoutAccount(count)">{{
            t().withoutAccountText
          }}</app-notice>
        }
        <div class="columns figures">
          @if (toPay() > 0 && toPay() < month.total) {
            <app-download-button look="primary" [file]="unpaidTransfers">{{
              t().unpaidTransfers
            }}</app-download-button>
          }
          @if (month.total > 0) {
            <app-download-button
              [look]="toPay() === month.total ? 'primary' : 'outline'"
              [file]="transfers"
            >
              {{ t().transfers }}
            </app-download-button>
          }
          @if (toPay() > 0) {
            <ion-button [attr.aria-busy]="marking.busy()" (click)="markAllPaid()">
              <ion-icon slot="start" name="check" /> {{ t().markAllPaid }}
            </ion-button>
          }
        </div>
      }
      @if (month.nurses.length > 0) {
        <app-nurse-pay-list [month]="month" />
      } @else {
        <app-empty icon="wallet" [heading]="words().empty" [text]="words().emptyText" />
      }
    }
  }
  @if (canClose()) {
    <ion-button footer class="main" (click)="close()">
      <ion-icon slot="start" name="lock" /> {{ t().close(chosenMonth() + '-01' | day: 'month') }}
    </ion-button>
  }
</app-page>
