<ion-accordion-group [value]="isOpen() ? 'columns' : undefined">
  <ion-accordion value="columns">
    <ion-item slot="header">
      <ion-label>{{ t().mapping }}{{ isOnly() ? '' : ': ' + sheet().name }}</ion-label>
      @if (sheet().used) {
        <app-badge
          [tone]="hasProblems() ? 'red' : sheet().ignoredColumns.length > 0 ? 'amber' : 'teal'"
          >{{ t().mapped(mapped(), columns().length) }}</app-badge
        >
      } @else {
        <app-badge>{{ t().leftOut }}</app-badge>
      }
    </ion-item>
    <div slot="content" class="stack loose">
      <div class="card-grid">
        @for (column of columns(); track column.index) {
          <app-select-field
            [control]="column.control"
            [label]="column.name"
            [hint]="column.example || '–'"
            [choices]="choices()"
            (ionChange)="assign(column.index, column.control.value)"
          />
        }
      </div>
      <app-text-field
        kind="integer"
        class="header-row"
        [control]="headerRow()"
        [label]="t().headerRow"
        (ionChange)="moveHeader()"
      />
      @if (byHand() || (sheet().used && !isOnly())) {
        <div class="cluster">
          @if (sheet().used && !isOnly()) {
            <ion-button (click)="leaveOut()">
              {{ t().leaveSheetOut }}
            </ion-button>
          }
          @if (byHand()) {
            <ion-button (click)="changed.emit(undefined)">
              {{ t().findAgain }}
            </ion-button>
          }
        </div>
      }
    </div>
  </ion-accordion>
</ion-accordion-group>
