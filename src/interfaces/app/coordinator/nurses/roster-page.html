<app-page back="/coordinator/more" width="wide" [heading]="t().title" [refresh]="nurses">
  <a actions class="button primary laptop-only" routerLink="new"
    ><app-icon name="add" /> {{ t().add }}</a
  >
  <div toolbar class="cluster">
    <app-search-box [label]="t().search" [(query)]="query" />
    @if (!query()) {
      <app-segment [label]="t().filter" [choices]="filters()" [(value)]="active" />
    }
  </div>

  <app-load-state [loader]="nurses" />
  @if (!nurses.empty()) {
    <div class="list">
      @for (nurse of nurses.items(); track nurse.userId) {
        <a appRow [routerLink]="nurse.userId" [heading]="nurse.fullName">
          <app-avatar start [name]="nurse.fullName" [src]="nurse.photoUrl" />
          <span class="cluster small muted numeric">
            {{ nurse.phone | phone }}
            @if (!nurse.active) {
              <app-badge icon="ban">{{ t().inactive }}</app-badge>
            }
          </span>
          <span end class="about small">{{ nurse.districts | district }}</span>
          <span end class="about small muted laptop-only">{{
            nurse.skills | service: 'short'
          }}</span>
        </a>
      }
    </div>
    <app-load-more [list]="nurses" />
  } @else if (query()) {
    <app-empty icon="search" [heading]="t().noMatch" [text]="t().noMatchText" />
  } @else if (active() === 'false') {
    <app-empty icon="people" [heading]="t().noneInactive" />
  } @else {
    <app-empty icon="medkit" [heading]="t().none" [text]="t().noneText">
      <a class="button" routerLink="/coordinator/imports" [queryParams]="{ kind: 'nurses' }">{{
        t().import
      }}</a>
    </app-empty>
  }

  <a footer class="button main phone-only" routerLink="new"
    ><app-icon name="add" /> {{ t().add }}</a
  >
</app-page>
