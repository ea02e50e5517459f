<app-page width="wide" [heading]="company()?.name || names().appName">
  <ion-button
    actions
    fill="clear"
    class="language"
    [lang]="otherLanguage()"
    (click)="language.choose(otherLanguage())"
  >
    {{ t().otherLanguage }}
  </ion-button>

  <app-signed-out-notice />
  <section class="hero">
    <img src="mother-and-baby.svg" alt="" width="360" height="240" />
    <div class="stack words">
      <h2>{{ t().headline }}</h2>
      <p>{{ t().lead }}</p>
    </div>
  </section>

  @if (company()?.ready === false) {
    <app-notice tone="amber" [heading]="t().notReady">{{ t().notReadyText }}</app-notice>
  }
  @if (company()?.demoAccounts?.length) {
    <section class="stack">
      <h2 class="title">{{ t().demo }}</h2>
      <app-demo-accounts [accounts]="company()?.demoAccounts ?? []" />
    </section>
  }

  <div class="panes">
    <div class="stack loose">
      <section class="stack">
        <h2 class="title">{{ t().services }}</h2>
        <ul class="columns services">
          @for (service of services; track service.type) {
            <li>
              <ion-card>
                <app-disc [icon]="service.icon" />{{ terms().services[service.type] }}
              </ion-card>
            </li>
          }
        </ul>
      </section>
      <section class="stack">
        <h2 class="title">{{ t().requirements }}</h2>
        <ion-card>
          <ul class="stack requirements">
            @for (requirement of t().requirementList; track $index) {
              <li><ion-icon class="toned" name="check-circle" />{{ requirement }}</li>
            }
          </ul>
        </ion-card>
      </section>
    </div>
    <section class="stack">
      <h2 class="title">{{ t().steps }}</h2>
      <ion-card>
        <ol class="steps">
          @for (step of t().stepList; track $index) {
            <li>
              <h3>{{ step[0] }}</h3>
              <p class="small muted">{{ step[1] }}</p>
            </li>
          }
        </ol>
      </ion-card>
      <div class="columns">
        <app-call-button look="clear" [phone]="company()?.officePhone">
          {{ company()?.officePhone | phone }}
        </app-call-button>
        <ion-button fill="clear" routerLink="/privacy">
          <ion-icon slot="start" name="shield" /> {{ t().privacy }}
        </ion-button>
      </div>
    </section>
  </div>

  <div footer class="columns">
    @if (company()?.ready !== false) {
      <ion-button routerLink="/welcome/register">
        {{ t().apply }}
      </ion-button>
    }
    <ion-button class="main" routerLink="/welcome/sign-in">
      {{ t().signIn }}
    </ion-button>
  </div>
</app-page>
