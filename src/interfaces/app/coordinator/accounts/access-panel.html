<app-load-state [loader]="account" [skeletons]="2" />
@if (account.value(); as account) {
  <div class="list">
    <dl class="facts">
      <div>
        <dt>{{ t().number }}</dt>
        <dd class="strong numeric">{{ (account.phone | phone) || t().noNumber }}</dd>
      </div>
      <div>
        <dt>{{ t().state }}</dt>
        <dd>
          {{
            account.hasPassword || account.devices ? t().devices(account.devices) : t().noPassword
          }}
        </dd>
      </div>
    </dl>
    @if (account.phone; as phone) {
      <button
        type="button"
        appRow
        [heading]="t().issue"
        [detail]="
          account.codeExpiresAt ? t().codeUntil(account.codeExpiresAt | dayTime) : t().issueText
        "
        (click)="issueCode(account, phone)"
      >
        <app-disc start icon="key" />
      </button>
      @if (account.devices) {
        <button
          type="button"
          appRow
          [heading]="t().signOut"
          [detail]="t().signOutText"
          (click)="signOut(account, phone)"
        >
          <app-disc start icon="sign-out" />
        </button>
      }
    }
    <button type="button" appRow [heading]="t().changeNumber" (click)="changeNumber(account)">
      <app-disc start icon="phone" />
    </button>
    @if (account.phone && account.role !== 'coordinator') {
      <button
        type="button"
        appRow
        [heading]="t().release"
        [detail]="t().releaseText"
        (click)="release(account.phone)"
      >
        <app-disc start icon="ban" tone="red" />
      </button>
    }
  </div>
}
