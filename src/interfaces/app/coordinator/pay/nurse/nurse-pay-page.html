@let slip = payslip.value();

<app-page
  width="wide"
  [back]="'/coordinator/pay?month=' + chosenMonth()"
  [heading]="slip ? names.full(slip.nurseId, slip.nurseName) : t().title"
  [refresh]="payslip"
>
  <app-month-picker actions class="laptop-only" [month]="chosenMonth()" />
  <app-month-picker toolbar class="phone-only" [month]="chosenMonth()" />
  <app-load-state [loader]="payslip" />
  @if (slip) {
    <div class="panes">
      <div class="stack loose">
        @if (slip.status !== 'none') {
          <app-payslip-total [payslip]="slip">
            @if (transfer(); as payload) {
              <app-qr-code [payload]="payload" [label]="t().qr" />
            }
            <div class="columns buttons">
              @if (slip.status === 'closed' && slip.total > 0) {
                <ion-button
                  [class.primary]="!slip.paidAt"
                  [attr.aria-busy]="marking.busy()"
                  (click)="
                    marking.run({ month: slip.month, nurseIds: [slip.nurseId], paid: !slip.paidAt })
                  "
                >
                  {{ slip.paidAt ? t().markUnpaid : t().markPaid }}
                </ion-button>
              }
              <app-download-button look="outline" [file]="file">{{
                words().save
              }}</app-download-button>
            </div>
          </app-payslip-total>
        }
        @if (accounts.value(); as saved) {
          <app-account-card
            [accounts]="saved"
            [save]="saveAccount"
            (changed)="accounts.set($event)"
          >
            <div class="columns">
              <ion-button class="tone-red" (click)="decide(false)">{{
                t().refuseAccount
              }}</ion-button>
              <ion-button class="primary" (click)="decide(true)">{{
                t().confirmAccount
              }}</ion-button>
            </div>
          </app-account-card>
        }
        @if (slip.status !== 'none') {
          <app-adjustment-list [payslip]="slip" (changed)="payslip.reload()" />
        }
        @if (rates.value(); as all) {
          <section class="stack">
            <div class="spread">
              <h2>{{ rateWords().own }}</h2>
              <ion-button (click)="addRate(slip)">
                <ion-icon slot="start" name="add" /> {{ rateWords().addOwn }}
              </ion-button>
            </div>
            <app-rate-list [whose]="slip.nurseId" [all]="all" (changed)="reprice()" />
          </section>
        }
      </div>
      <section class="stack">
        @if (slip.lines.length > 0) {
          <h2>{{ words().lines }}</h2>
          <app-pay-lines [payslip]="slip" [canChoose]="hasSession" (chosen)="openSession($event)" />
        } @else {
          <app-empty
            icon="wallet"
            [heading]="slip.status === 'none' ? words().notPaying : words().empty"
          />
        }
      </section>
    </div>
  }
</app-page>
