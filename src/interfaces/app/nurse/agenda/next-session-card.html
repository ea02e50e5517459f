@let customer = session().customer;
<ion-card class="featured stack">
  <div class="spread">
    @if (session().status === 'in_progress') {
      <app-badge tone="amber" icon="play">{{ timing() }}</app-badge>
    } @else {
      <span class="small muted">{{ timing() }}</span>
    }
    <span class="cluster tight">
      <app-sync-badge [session]="session()" />
      <app-session-number [session]="session()" />
    </span>
  </div>
  <ion-item lines="none" [detail]="true" [routerLink]="['/nurse/sessions', session().id]"
    ><span class="grow stack tight">
      <span class="title numeric"
        >{{ session() | span }} · {{ session().service | service: 'short' }}</span
      >
      @if (customer) {
        <span>
          <span class="strong">{{ customer.motherName }}</span>
          @if (babyLine()) {
            · {{ babyLine() }}
          }
        </span>
        <span class="small muted">{{ customer | address }}</span>
      }
      @for (alert of openAlerts(); track alert.id) {
        <app-badge icon="warning" [tone]="alert.level === 'urgent' ? 'red' : 'amber'">
          {{ alert.words }}
        </app-badge>
      }
    </span></ion-item
  >
  @if (session().conflict; as conflict) {
    <app-badge tone="amber" icon="alert">{{ sessionWords().conflicts[conflict] }}</app-badge>
  }
  @if (customer) {
    <app-contact-buttons [customer]="customer" />
  }
  <app-session-action [session]="session()" />
  @if (session().status === 'scheduled') {
    <ion-button fill="clear" class="ask" [routerLink]="['/nurse/sessions', session().id, 'ask']">
      <ion-icon slot="start" name="chat" /> {{ sessionWords().ask }}
    </ion-button>
  }
  <!-- Last, so that arriving late it moves no button from under her thumb. -->
  @defer (on idle) {
    <app-collect-notice [session]="session()" />
  }
</ion-card>
