@let customer = schedule().customer;

@if (kept().length > 0) {
  <div class="spread">
    <h2>{{ t().sessions }}</h2>
    @if (!customer.erasedAt) {
      <button type="button" class="button plain" (click)="reloadAfter(changes.book(customer.id))">
        <app-icon name="add" /> {{ t().bookSessions }}
      </button>
    }
  </div>
  <div class="columns" [hidden]="customer.erasedAt">
    @if (next(); as next) {
      <button
        type="button"
        class="button outline"
        (click)="reloadAfter(changes.move(next.id, { scope: 'remaining' }))"
      >
        <app-icon name="calendar" /> {{ t().moveRest }}
      </button>
      @if (next.nurseId) {
        <button
          type="button"
          class="button outline"
          (click)="reloadAfter(changes.reassign(next.id, 'remaining'))"
        >
          <app-icon name="swap" /> {{ t().handOver }}
        </button>
      }
    }
    @if (lastBought(); as last) {
      <button type="button" class="button outline" (click)="reloadAfter(changes.extend(last.id))">
        <app-icon name="repeat" /> {{ t().extend }}
      </button>
    }
    @if (toCome().length > 0) {
      <button type="button" class="button outline" (click)="showText()">
        <app-icon name="chat" /> {{ t().sendSchedule }}
      </button>
    }
  </div>
  <div class="list">
    @if (folded(); as count) {
      <button type="button" class="button plain" (click)="unfolded.set(true)">
        {{ t().earlierSessions(count) }}
      </button>
    }
    @for (session of kept().slice(folded()); track session.id) {
      <app-session-row [session]="session" [customer]="customer" />
    }
  </div>
} @else if (!customer.erasedAt) {
  <app-empty class="card" icon="calendar" [heading]="t().noSessions" [text]="t().noSessionsHint">
    <button type="button" class="button primary" (click)="reloadAfter(changes.book(customer.id))">
      {{ t().book }}
    </button>
  </app-empty>
}

@if (cancelled().length > 0) {
  <details class="card">
    <summary>{{ t().cancelledSessions(cancelled().length) }}</summary>
    <div class="list">
      @for (session of cancelled(); track session.id) {
        <app-session-row [session]="session" [customer]="customer" />
      }
    </div>
  </details>
}
