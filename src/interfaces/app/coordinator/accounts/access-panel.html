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
    <ion-list>
      @if (account.phone; as phone) {
        <ion-item button [detail]="false" (click)="issueCode(account, phone)">
          <app-disc slot="start" icon="key" />
          <ion-label>
            {{ t().issue }}
            <p>
              {{
                account.codeExpiresAt
                  ? t().codeUntil(account.codeExpiresAt | dayTime)
                  : t().issueText
              }}
            </p>
          </ion-label>
        </ion-item>
        @if (account.devices) {
          <ion-item button [detail]="false" (click)="signOut(account, phone)">
            <app-disc slot="start" icon="sign-out" />
            <ion-label>
              {{ t().signOut }}
              <p>{{ t().signOutText }}</p>
            </ion-label>
          </ion-item>
        }
      }
      <ion-item button [detail]="false" (click)="changeNumber(account)">
        <app-disc slot="start" icon="phone" />
        <ion-label>{{ t().changeNumber }}</ion-label>
      </ion-item>
      @if (account.phone && account.role !== 'coordinator') {
        <ion-item button [detail]="false" (click)="release(account.phone)">
          <app-disc slot="start" icon="ban" tone="red" />
          <ion-label>
            {{ t().release }}
            <p>{{ t().releaseText }}</p>
          </ion-label>
        </ion-item>
      }
    </ion-list>
  </div>
}
