@let customer = schedule().customer;

@if (kept().length > 0) {
  <div class="spread">
    <h2>{{ t().sessions }}</h2>
    @if (!customer.erasedAt) {
      <ion-button fill="clear" (click)="reloadAfter(changes.book(customer.id))">
        <ion-icon slot="start" name="add" /> {{ t().bookSessions }}
      </ion-button>
    }
  </div>
  <div class="columns" [hidden]="customer.erasedAt">
    @if (next(); as next) {
      <ion-button
        fill="outline"
        (click)="reloadAfter(changes.move(next.id, { scope: 'remaining' }))"
      >
        <ion-icon slot="start" name="calendar" /> {{ t().moveRest }}
      </ion-button>
      @if (next.nurseId) {
        <ion-button fill="outline" (click)="reloadAfter(changes.reassign(next.id, 'remaining'))">
          <ion-icon slot="start" name="swap" /> {{ t().handOver }}
        </ion-button>
      }
    }
    @if (lastBought(); as last) {
      <ion-button fill="outline" (click)="reloadAfter(changes.extend(last.id))">
        <ion-icon slot="start" name="repeat" /> {{ t().extend }}
      </ion-button>
    }
    @if (toCome().length > 0) {
      <ion-button fill="outline" (click)="showText()">
        <ion-icon slot="start" name="chat" /> {{ t().sendSchedule }}
      </ion-button>
    }
  </div>
  <div class="list">
    @if (folded(); as count) {
      <ion-button fill="clear" (click)="unfolded.set(true)">
        {{ t().earlierSessions(count) }}
      </ion-button>
    }
    @for (session of kept().slice(folded()); track session.id) {
      <app-session-row [session]="session" [customer]="customer" />
    }
  </div>
} @else if (!customer.erasedAt) {
  <ion-card
    ><app-empty icon="calendar" [heading]="t().noSessions" [text]="t().noSessionsHint">
      <ion-button class="primary" (click)="reloadAfter(changes.book(customer.id))">
        {{ t().book }}
      </ion-button>
    </app-empty></ion-card
  >
}

@if (cancelled().length > 0) {
  <ion-accordion-group
    ><ion-accordion value="cancelled">
      <ion-item slot="header"
        ><ion-label>{{ t().cancelledSessions(cancelled().length) }}</ion-label></ion-item
      >
      <div slot="content">
        <div class="list">
          @for (session of cancelled(); track session.id) {
            <app-session-row [session]="session" [customer]="customer" />
          }
        </div></div></ion-accordion
  ></ion-accordion-group>
}
