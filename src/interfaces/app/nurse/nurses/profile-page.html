<app-page [heading]="names().profile" [refresh]="refresh">
  <app-confirm-profile />
  @if (profile(); as profile) {
    <section class="card stack">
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
          <dd>{{ (profile.availableDays | weekdays) || t().noDays }}</dd>
        </div>
      </dl>
      <a class="button" routerLink="edit"><app-icon name="edit" /> {{ t().edit }}</a>
    </section>
  } @else {
    <app-agenda-gate />
  }

  <div class="list">
    <a appRow routerLink="/nurse/leave" [heading]="t().leave"><app-disc start icon="moon" /></a>
    <a appRow routerLink="/nurse/work" [heading]="t().work"><app-disc start icon="chart" /></a>
    <a appRow routerLink="/nurse/sync" [heading]="t().sync">
      <app-disc start icon="cloud-upload" />
      @if (unsentSessions(); as count) {
        <app-badge end tone="amber">{{ count }}</app-badge>
      }
    </a>
    <a appRow routerLink="/account" [heading]="t().account"><app-disc start icon="settings" /></a>
  </div>

  @if (profile(); as profile) {
    <section class="card stack">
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
      </dl>
    </section>
  }
  <a class="button outline" [appCall]="officePhone()">{{ actions().callOffice }}</a>
  <app-sign-out />
</app-page>
