<app-page back="/coordinator/more" width="wide" [heading]="t().title" [refresh]="nurses">
  <ion-button actions class="primary laptop-only" routerLink="new">
    <ion-icon slot="start" name="add" /> {{ t().add }}
  </ion-button>
  <div toolbar class="cluster">
    <app-search-box [label]="t().search" [(query)]="query" />
    @if (!query()) {
      <app-segment [label]="t().filter" [choices]="filters()" [(value)]="active" />
    }
    <div class="cluster tight">
      <ion-chip appChip [attr.aria-pressed]="!!skill()" (click)="chooseSkill()">
        {{ skill() ? (skill() | service: 'short') : t().skills }}
        <ion-icon [name]="skill() ? 'close' : 'down'" />
      </ion-chip>
      <ion-chip appChip [attr.aria-pressed]="!!district()" (click)="chooseDistrict()">
        {{ district() ? (district() | district) : t().district }}
        <ion-icon [name]="district() ? 'close' : 'down'" />
      </ion-chip>
    </div>
  </div>

  <app-load-state [loader]="nurses" />
  @if (!nurses.empty()) {
    <ion-list>
      @for (nurse of nurses.items(); track nurse.userId) {
        <ion-item [detail]="true" [routerLink]="nurse.userId">
          <app-avatar slot="start" [name]="nurse.fullName" [src]="nurse.photoUrl" />
          <ion-label>
            {{ nurse.fullName }}
            <p class="cluster numeric">
              {{ nurse.phone | phone }}
              @if (!nurse.active) {
                <app-badge icon="ban">{{ t().inactive }}</app-badge>
              }
            </p>
          </ion-label>
          <span class="about small">{{ nurse.districts | district }}</span>
          <span class="about small muted laptop-only">{{ nurse.skills | service: 'short' }}</span>
        </ion-item>
      }
    </ion-list>
    <app-load-more [list]="nurses" />
  } @else if (skill() || district()) {
    <app-empty icon="search" [heading]="t().noMatch" [text]="t().noMatchFiltered" />
  } @else if (query()) {
    <app-empty icon="search" [heading]="t().noMatch" [text]="t().noMatchText" />
  } @else if (active() === 'false') {
    <app-empty icon="people" [heading]="t().noneInactive" />
  } @else {
    <app-empty icon="medkit" [heading]="t().none" [text]="t().noneText">
      <ion-button routerLink="/coordinator/imports" [queryParams]="{ kind: 'nurses' }">
        {{ t().import }}
      </ion-button>
    </app-empty>
  }

  <ion-button footer class="main phone-only" routerLink="new">
    <ion-icon slot="start" name="add" /> {{ t().add }}
  </ion-button>
</app-page>
