<app-page
  width="wide"
  [heading]="t()[kind()]"
  [subheading]="scope()"
  [back]="kind() === 'fill' ? '/coordinator/more' : '/coordinator/today'"
>
  @if (searchable()) {
    <app-search-box toolbar [label]="t().search" [(query)]="query" />
  }

  @if (kind() === 'fill' && draft.plan.loading() && !draft.plan.value()) {
    <app-search-progress />
  } @else {
    <app-load-state [loader]="draft.plan" />
  }

  @if (draft.rows().length > 0) {
    <app-proposal-totals [totals]="draft.totals()">
      <ion-button (click)="proposeAgain()">
        <ion-icon slot="start" name="refresh" /> {{ t().proposeAgain }}
      </ion-button>
    </app-proposal-totals>
    @if (isLeaving()) {
      <ion-checkbox
        labelPlacement="end"
        justify="start"
        [checked]="handOver()"
        (ionChange)="handOver.set($event.detail.checked)"
        >{{ t().handOver }}</ion-checkbox
      >
    }
    @for (group of groups(); track group.name) {
      @if (group.rows.length > 0) {
        <app-proposal-rows
          [heading]="t()[group.name](group.rows.length)"
          [rows]="group.rows"
          [firstCount]="group.firstCount"
          (changeNurse)="changeNurse($event)"
          (toggled)="draft.edit($event, { included: !$event.included, stale: false })"
        />
      }
    }
    @if (matching().length === 0) {
      <app-empty icon="search" tone="grey" [heading]="t().noMatch" />
    }
  } @else if (draft.plan.value()) {
    <app-empty
      icon="check"
      tone="green"
      [heading]="kind() === 'fill' ? t().nothingToFill : t().nothingToCover"
      [text]="kind() === 'fill' ? t().nothingToFillHint : undefined"
    >
      <ion-button class="primary" routerLink="/coordinator/today">{{ t().toToday }}</ion-button>
      <ion-button (click)="proposeAgain()">
        <ion-icon slot="start" name="refresh" /> {{ t().proposeAgain }}
      </ion-button>
    </app-empty>
  }

  @if (staleNames(); as names) {
    <app-notice footer tone="red" [heading]="t().staleHeading">{{
      t().staleHint(names)
    }}</app-notice>
  }
  @if (draft.totals().covered > 0) {
    <ion-button footer class="main" [attr.aria-busy]="accept.busy()" (click)="accept.run()">
      <ion-icon slot="start" name="check" /> {{ t().accept(draft.totals().covered) }}
    </ion-button>
  }
</app-page>
