<app-page [heading]="names().profile" [refresh]="refresh">
  <app-confirm-profile />
  <app-cash-in-hand />
  @if (profile(); as profile) {
    <ion-card class="stack">
      <div class="who">
        <app-avatar [name]="profile.fullName" [src]="profile.photoUrl" />
        <div class="grow">
          <h2 class="title">{{ profile.fullName }}</h2>
          <p class="muted numeric">{{ profile.phone | phone }}</p>
        </div>
      </div>
      <dl class="facts">
        <div>
          <dt>{{ t().districts }}</dt>
          <dd>{{ profile.districts | district }}</dd>
        </div>
        <div>
          <dt>{{ t().skills }}</dt>
          <dd>{{ profile.skills | service }}</dd>
        </div>
        <div>
          <dt>{{ t().days }}</dt>
          <dd>
            {{ (profile.availableDays | weekdays) || t().noDays }}
            @if (profile.availableHours; as hours) {
              <span class="numeric">· {{ hours.from }}–{{ hours.until }}</span>
            }
          </dd>
        </div>
      </dl>
      <ion-button routerLink="edit"
        ><ion-icon slot="start" name="edit" /> {{ t().edit }}</ion-button
      >
    </ion-card>
  } @else {
    <app-agenda-gate />
  }

  <ion-list>
    <ion-item routerLink="/nurse/leave" [detail]="true"
      ><app-disc slot="start" icon="moon" /><ion-label>{{ t().leave }}</ion-label></ion-item
    >
    @if (isPaid()) {
      <ion-item routerLink="/nurse/pay" [detail]="true">
        <app-disc slot="start" icon="wallet" /><ion-label>{{ pay().title }}</ion-label>
      </ion-item>
    }
    <ion-item routerLink="/nurse/work" [detail]="true"
      ><app-disc slot="start" icon="chart" /><ion-label>{{ t().work }}</ion-label></ion-item
    >
    <ion-item routerLink="/nurse/requests" [detail]="true"
      ><app-disc slot="start" icon="chat" /><ion-label>{{ t().requests }}</ion-label></ion-item
    >
    <ion-item routerLink="/nurse/sync" [detail]="true"
      ><app-disc slot="start" icon="cloud-upload" /><ion-label>{{ t().sync }}</ion-label>

      @if (unsentSessions(); as count) {
        <app-badge tone="amber">{{ count }}</app-badge>
      }
    </ion-item>
    <ion-item routerLink="/account" [detail]="true"
      ><app-disc slot="start" icon="settings" /><ion-label>{{ t().account }}</ion-label></ion-item
    >
  </ion-list>

  @if (painted()) {
    @if (profile(); as profile) {
      <ion-card class="stack">
        <h2>{{ t().contract }}</h2>
        <dl class="facts">
          <div>
            <dt>{{ t().contractDate }}</dt>
            <dd>{{ profile.contractDate | day: 'date' }}</dd>
          </div>
          <div>
            <dt>{{ t().kits }}</dt>
            @for (kit of profile.kits; track kit) {
              <dd>{{ kit | kit }}</dd>
            }
          </div>
          @if (profile.licenceExpiresOn; as day) {
            <div>
              <dt>{{ t().licenceExpiresOn }}</dt>
              <dd>{{ day | day: 'date' }}</dd>
            </div>
          }
        </dl>
      </ion-card>
    }
    <app-call-button [phone]="officePhone()" look="outline">{{
      actions().callOffice
    }}</app-call-button>
    <app-sign-out />
  }
</app-page>
