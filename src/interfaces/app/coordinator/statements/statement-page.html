@let result = file() && statement.value();
<app-page back="/coordinator/balances" width="wide" [heading]="t().title">
  @if (file(); as chosen) {
    <div class="stack">
      <ion-list>
        <ion-item>
          <app-disc slot="start" icon="document" />
          <ion-label class="file">
            {{ chosen.name }}
            @if (result && result.lines.length + result.debits > 0) {
              <p>
                {{ t().summary(result.lines.length, totalOf(result.lines) | money, result.debits) }}
              </p>
            } @else if (statement.loading()) {
              <p>{{ imports().reading }}</p>
            }
          </ion-label>
          <ion-button fill="outline" [disabled]="isWriting()" (click)="file.set(undefined)">
            {{ imports().otherFile }}
          </ion-button>
        </ion-item>
      </ion-list>
      @if (statement.failure(); as failure) {
        <app-notice tone="red">
          {{ uploadFailureText(failure, language()) }}
          @if (!isRefusal(failure)) {
            <ion-button action (click)="statement.reload()">{{ actions().retry }}</ion-button>
          }
        </app-notice>
      }
      @if (result) {
        <app-statement-faults [result]="result" [(mapping)]="mapping" />
      }
    </div>
    @if (!result) {
      @if (statement.loading()) {
        <app-skeleton />
      }
    } @else if (result.lines.length > 0) {
      <app-transfer-list [lines]="result.lines" [busy]="isWriting()" (answered)="decide($event)" />
    } @else if (result.problems.length === 0) {
      <app-notice tone="grey">{{ t().noCredits }}</app-notice>
    }
  } @else {
    <p class="muted">{{ t().intro }}</p>
    <div class="panes">
      <div class="stack">
        <app-file-drop (chosen)="opening.run($event)" />
        @if (company.value()?.demoAccounts?.length) {
          <ion-button (click)="opening.run(null)">{{ t().sample }}</ion-button>
        }
      </div>
      <ion-card class="stack">
        <h2>{{ t().howHeading }}</h2>
        @for (text of t().how; track $index) {
          <app-icon-line icon="check">{{ text }}</app-icon-line>
        }
      </ion-card>
    </div>
  }

  @if (result && matched().length > 0) {
    <ion-button
      footer
      class="main"
      [attr.aria-busy]="recording.busy()"
      [disabled]="statement.loading()"
      (click)="recording.run()"
    >
      {{ t().recordMatched(matched().length, totalOf(matched()) | money) }}
    </ion-button>
  }
</app-page>
