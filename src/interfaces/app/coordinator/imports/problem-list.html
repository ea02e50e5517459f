<div class="spread" style="row-gap: 8px">
  <div class="stack tight">
    <h2>{{ areWarnings() ? t().warnings : t().problems }}</h2>
    <p class="small muted">{{ areWarnings() ? t().warningsText : t().problemsText }}</p>
  </div>
  @if (!areWarnings()) {
    <app-download-button [file]="file">{{ t().badRows }}</app-download-button>
  }
</div>
<ul class="list">
  @for (problems of rows().slice(0, shown()); track $index) {
    <li>
      @if (problems[0]; as first) {
        <app-badge [tone]="areWarnings() ? 'amber' : 'red'"
          >{{ namesSheets() ? first.sheet + ' · ' : '' }}{{ t().row(first.row) }}</app-badge
        >
      }
      <div class="stack tight">
        @for (problem of problems; track $index) {
          <p>
            <span class="strong">{{ problem.column }}</span>
            @if (problem.value) {
              <span class="typed"> “{{ problem.value }}”</span>
            }
            <span class="cause small muted">{{ explain(problem, language()) }}</span>
            @for (difference of problem.differences; track $index) {
              <span class="cause small">{{ describeDifference(difference, language()) }}</span>
            }
          </p>
          @if (problem.customerId || canRenew(problem) || canIgnore(problem)) {
            <div class="cluster">
              @if (canRenew(problem)) {
                <ion-button [disabled]="isBusy()" (click)="run.markRenewal(problem)">
                  {{ problem.code === 'erased' ? t().notErased : t().isRenewal }}
                </ion-button>
              }
              @if (canIgnore(problem)) {
                <ion-button [disabled]="isBusy()" (click)="run.ignoreColumn(problem)">
                  {{ t().ignoreColumn }}
                </ion-button>
              }
              @if (problem.customerId; as id) {
                <ion-button fill="clear" [routerLink]="['/coordinator/customers', id]">
                  {{ t().openRecord }}
                </ion-button>
              }
            </div>
          }
        }
      </div>
    </li>
  }
</ul>
@if (rows().length > shown()) {
  <ion-button fill="clear" (click)="shown.set(shown() * 3)">{{ actions().showMore }}</ion-button>
}
