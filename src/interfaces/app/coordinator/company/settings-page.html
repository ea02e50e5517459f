<app-page back="/coordinator/more" width="wide" [heading]="t().title">
  <div class="panes">
    <div class="stack loose">
      <section class="stack">
        <div class="spread">
          <h2>{{ t().company }}</h2>
          <a class="button" routerLink="company"><app-icon name="edit" /> {{ actions().edit }}</a>
        </div>
        @if (company(); as company) {
          <dl class="card facts">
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
              <dt>{{ t().retention }}</dt>
              <dd>{{ t().days(company.rejectedApplicationDays) }}</dd>
            </div>
          </dl>
        }
      </section>
      <div class="list">
        <a
          appRow
          routerLink="/coordinator/closures"
          [heading]="closures().closures"
          [detail]="t().closuresText"
        >
          <app-disc start icon="calendar" />
        </a>
        <a
          appRow
          routerLink="/coordinator/imports"
          [heading]="t().imports"
          [detail]="t().importsText"
        >
          <app-disc start icon="cloud-upload" />
        </a>
        <button
          type="button"
          appRow
          [heading]="access().lookUp"
          [detail]="access().lookUpText"
          (click)="lookUp()"
        >
          <app-disc start icon="key" />
        </button>
      </div>
    </div>
    <div class="stack loose">
      <app-coordinator-list />
      <app-backup-card />
    </div>
  </div>
</app-page>
