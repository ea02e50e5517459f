<app-page back="/coordinator/more" width="wide" [heading]="t().title">
  <div class="panes">
    <div class="stack loose">
      <section class="stack">
        <div class="spread">
          <h2>{{ t().company }}</h2>
          <ion-button routerLink="company">
            <ion-icon slot="start" name="edit" /> {{ actions().edit }}
          </ion-button>
        </div>
        @if (company(); as company) {
          <ion-card>
            <dl class="facts">
              <div>
                <dt>{{ t().name }}</dt>
                <dd class="strong">{{ company.name }}</dd>
              </div>
              <div>
                <dt>{{ t().officePhone }}</dt>
                <dd class="numeric">{{ company.officePhone | phone }}</dd>
              </div>
              <div>
                <dt>{{ t().provinces }}</dt>
                <dd>{{ provinceNames() }}</dd>
              </div>
              <div>
                <dt>{{ t().districts }}</dt>
                <dd>{{ (company.districts | district) || t().everyDistrict }}</dd>
              </div>
              <div>
                <dt>{{ t().retention }}</dt>
                <dd>{{ t().days(company.rejectedApplicationDays) }}</dd>
              </div>
            </dl>
          </ion-card>
        }
      </section>
      <ion-list>
        <ion-item [detail]="true" routerLink="prices">
          <app-disc slot="start" icon="wallet" />
          <ion-label>
            {{ prices().heading }}
            <p>{{ prices().summary }}</p>
          </ion-label>
        </ion-item>
        <ion-item [detail]="true" routerLink="packages">
          <app-disc slot="start" icon="list" />
          <ion-label>
            {{ packages().heading }}
            <p>{{ packages().summary }}</p>
          </ion-label>
        </ion-item>
        <ion-item [detail]="true" routerLink="/coordinator/closures">
          <app-disc slot="start" icon="calendar" />
          <ion-label>
            {{ closures().closures }}
            <p>{{ t().closuresText }}</p>
          </ion-label>
        </ion-item>
        <ion-item [detail]="true" routerLink="/coordinator/holidays">
          <app-disc slot="start" icon="ribbon" />
          <ion-label>
            {{ holidays().title }}
            <p>{{ holidays().summary }}</p>
          </ion-label>
        </ion-item>
        @if (me()?.owner) {
          <ion-item [detail]="true" routerLink="/coordinator/pay/rates">
            <app-disc slot="start" icon="wallet" />
            <ion-label>
              {{ rates().title }}
              <p>{{ rates().summary }}</p>
            </ion-label>
          </ion-item>
        }
        <ion-item [detail]="true" routerLink="/coordinator/imports">
          <app-disc slot="start" icon="cloud-upload" />
          <ion-label>
            {{ t().imports }}
            <p>{{ t().importsText }}</p>
          </ion-label>
        </ion-item>
        <ion-item button [detail]="false" (click)="lookUp()">
          <app-disc slot="start" icon="key" />
          <ion-label>
            {{ access().lookUp }}
            <p>{{ access().lookUpText }}</p>
          </ion-label>
        </ion-item>
      </ion-list>
    </div>
    <div class="stack loose">
      <app-coordinator-list />
      <app-backup-card />
    </div>
  </div>
</app-page>
