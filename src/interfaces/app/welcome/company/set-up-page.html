<app-page width="slim" [heading]="t().setUp.title">
  @if (usable()) {
    <p class="muted">{{ t().setUp.lead }}</p>
    <form [appForm]="saving">
      <ion-card class="stack">
        <h2 class="title">{{ t().setUp.company }}</h2>
        <app-text-field
          kind="name"
          [control]="form.controls.companyName"
          [label]="t().setUp.companyName"
        />
        <app-text-field
          kind="phone"
          [control]="form.controls.officePhone"
          [label]="t().setUp.officePhone"
          [hint]="t().setUp.officePhoneHint"
        />
      </ion-card>
      <ion-card class="stack">
        <h2 class="title">{{ t().setUp.you }}</h2>
        <app-text-field
          kind="name"
          autocomplete="name"
          [control]="form.controls.fullName"
          [label]="t().setUp.fullName"
        />
        <app-text-field
          kind="phone"
          autocomplete="username"
          [control]="form.controls.phone"
          [label]="t().phone"
          [hint]="t().register.phoneHint"
        />
        <app-text-field
          kind="new-password"
          [control]="form.controls.password"
          [label]="t().password"
          [hint]="t().passwordHint"
        />
      </ion-card>
      <app-submit [submission]="saving">{{ t().setUp.submit }}</app-submit>
    </form>
  } @else {
    <app-empty icon="key" tone="amber" [heading]="t().setUp.badLink" [text]="t().setUp.badLinkText">
      <ion-button class="primary" routerLink="/welcome/sign-in">
        {{ t().signIn }}
      </ion-button>
    </app-empty>
  }
</app-page>
