@let customer = outreach().customer;

@if (shows('expecting') && dueDate(); as dueDate) {
  <app-notice compact icon="baby" [tone]="daysToGo() < 0 ? 'amber' : 'blue'">
    <span class="strong">{{ t().due(dueDate | day: 'date') }}</span> · {{ t().dueIn(daysToGo()) }}
    <ion-button action (click)="reloadAfter(changes.recordBirth(customer.id))">
      {{ t().born }}
    </ion-button>
  </app-notice>
}
@if (shows('untold') && outreach().untold; as untold) {
  <app-notice tone="amber" icon="chat" [heading]="t().untold(untold.believed.length)">
    <ion-button action [attr.aria-busy]="composing.busy()" (click)="composing.run()">
      {{ t().compose }}
    </ion-button>
    <ion-button action [attr.aria-busy]="ticking.busy()" (click)="tick(untold.changedAt)">
      <ion-icon slot="start" name="check" /> {{ t().told }}
    </ion-button>
  </app-notice>
}
@if (shows('ending')) {
  @for (ending of outreach().endings; track ending.packageId) {
    <app-notice
      tone="blue"
      icon="hourglass"
      [heading]="t().ending(ending.service | service: 'short', ending.left)"
    >
      {{ t().lastOn(ending.endsAt | day) }}
      <ion-button action (click)="decline(ending)">{{ t().notRenewing }}</ion-button>
      <ion-button action (click)="reloadAfter(changes.extend(ending.lastSessionId))">
        {{ t().extend }}
      </ion-button>
    </app-notice>
  }
}
