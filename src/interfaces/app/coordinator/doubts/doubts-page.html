<app-page back="/coordinator/today" [heading]="t().title" [refresh]="list">
  <app-load-state [loader]="list" />
  @if (list.empty()) {
    <app-empty icon="check" [heading]="t().none" />
  } @else if (list.value()) {
    <p class="muted">{{ t().meaning }}</p>
    @if (list.items().length > 1) {
      <ion-checkbox
        class="all"
        labelPlacement="end"
        justify="start"
        [checked]="chosen().length === list.items().length"
        (ionChange)="chooseAll($event.detail.checked)"
        >{{ t().chooseAll }}</ion-checkbox
      >
    }
  }
  @for (session of list.items(); track session.id) {
    @let name = session.customer?.motherName ?? '';
    <ion-card class="doubt">
      <ion-checkbox
        [attr.aria-label]="t().choose(name)"
        [checked]="chosen().includes(session)"
        (ionChange)="choose(session, $event.detail.checked)"
      />
      <div class="stack tight facts-column">
        <div>
          <a class="strong" [routerLink]="['/coordinator/sessions', session.id]">{{ name }}</a>
          <p class="small">
            {{ session.startAt | day }} · {{ session.service | service: 'short' }} ·
            {{ names.full(session.nurseId, session.nurseName ?? '') }}
          </p>
        </div>
        <app-doubt-facts [session]="session" />
      </div>
      <div class="columns actions">
        <ion-button fill="outline" (click)="reopen([session])">{{ t().reopen }}</ion-button>
        <ion-button (click)="confirm([session])">{{ t().confirm }}</ion-button>
      </div>
    </ion-card>
  }
  <app-load-more [list]="list" />

  @if (chosen().length; as count) {
    <div footer class="columns">
      <ion-button fill="outline" (click)="reopen(chosen())">{{ t().reopenMany(count) }}</ion-button>
      <ion-button class="main" [attr.aria-busy]="confirming.busy()" (click)="confirm(chosen())">
        {{ t().confirmMany(count) }}
      </ion-button>
    </div>
  }
</app-page>
