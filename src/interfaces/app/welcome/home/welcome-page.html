<app-page width="wide" [heading]="company()?.name || names().appName">
  <button
    actions
    type="button"
    class="button plain language"
    [lang]="otherLanguage()"
    (click)="language.choose(otherLanguage())"
  >
    {{ t().otherLanguage }}
  </button>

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
            <li class="card">
              <app-disc [icon]="service.icon" />{{ terms().services[service.type] }}
            </li>
          }
        </ul>
      </section>
      <section class="stack">
        <h2 class="title">{{ t().requirements }}</h2>
        <ul class="card stack requirements">
          @for (requirement of t().requirementList; track $index) {
            <li><app-icon class="toned" name="check-circle" />{{ requirement }}</li>
          }
        </ul>
      </section>
    </div>
    <section class="stack">
      <h2 class="title">{{ t().steps }}</h2>
      <ol class="card steps">
        @for (step of t().stepList; track $index) {
          <li>
            <h3>{{ step[0] }}</h3>
            <p class="small muted">{{ step[1] }}</p>
          </li>
        }
      </ol>
      <div class="columns">
        <a class="button plain" [appCall]="company()?.officePhone">{{
          company()?.officePhone | phone
        }}</a>
        <a class="button plain" routerLink="/privacy"
          ><app-icon name="shield" /> {{ t().privacy }}</a
        >
      </div>
    </section>
  </div>

  <div footer class="columns">
    @if (company()?.ready !== false) {
      <a class="button" routerLink="/welcome/register">{{ t().apply }}</a>
    }
    <a class="button main" routerLink="/welcome/sign-in">{{ t().signIn }}</a>
  </div>
</app-page>
