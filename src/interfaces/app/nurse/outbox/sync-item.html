@let item = line();
@let session = item.session ?? known();
<div class="spread">
  <p class="strong">
    {{ name() || (session ? (session.service | service: 'short') : t().otherPhone) }}
  </p>
  <app-badge [tone]="look().tone" [icon]="look().icon">{{ t().states[item.state] }}</app-badge>
</div>
<p class="small muted">
  {{ session?.startAt ?? item.at | dayTime }}
  @if (item.entry; as entry) {
    · {{ t().kinds[entry.kind] }} {{ item.at | clock }}
  }
</p>
@if (advice()) {
  <p class="small typed">{{ advice() }}</p>
}
<div class="columns">
  @if (item.entry?.kind === 'start' && isOpen()) {
    <ion-button [routerLink]="['/nurse/sessions', item.sessionId]">{{
      t().openSession
    }}</ion-button>
  }
  @if (item.group === 'attention') {
    @switch (item.state) {
      @case ('start_refused') {
        @if (!isOpen()) {
          <app-call-button [phone]="officePhone()">{{ actions().callOffice }}</app-call-button>
        }
        <ion-button fill="outline" (click)="takeBack()">
          {{ t().notDone }}
        </ion-button>
      }
      @case ('photo_refused') {
        @if (item.entry?.photo?.kept) {
          <ion-button (click)="outbox.retryPhoto(item.id)">
            {{ t().resendPhoto }}
          </ion-button>
        }
        <ion-button fill="outline" (click)="outbox.dismiss(item.id)">
          {{ t().skipPhoto }}
        </ion-button>
      }
      @case ('door_refused')
      @case ('request_refused')
      @case ('declined') {
        <app-call-button [phone]="officePhone()">{{ actions().callOffice }}</app-call-button>
        <ion-button fill="outline" (click)="outbox.dismiss(item.id)">
          {{ t().understood }}
        </ion-button>
      }
      @default {
        <app-call-button [phone]="officePhone()">{{ actions().callOffice }}</app-call-button>
      }
    }
  }
</div>
