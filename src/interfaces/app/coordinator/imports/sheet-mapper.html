<details class="card" [open]="isOpen()">
  <summary>
    <span class="grow spread">
      <span class="strong">{{ t().mapping }}{{ isOnly() ? '' : ': ' + sheet().name }}</span>
      @if (sheet().used) {
        <app-badge [tone]="hasProblems() ? 'red' : 'teal'">{{
          t().mapped(mapped(), columns().length)
        }}</app-badge>
      } @else {
        <app-badge>{{ t().leftOut }}</app-badge>
      }
    </span>
  </summary>
  <div class="stack loose">
    <div class="card-grid">
      @for (column of columns(); track column.index) {
        <app-select-field
          [control]="column.control"
          [label]="column.name"
          [hint]="column.example || '–'"
          [choices]="choices()"
          (change)="assign(column.index, column.control.value)"
        />
      }
    </div>
    <label class="field header-row">
      <span class="field-label">{{ t().headerRow }}</span>
      <span class="field-box">
        <input
          #row
          type="number"
          inputmode="numeric"
          min="0"
          required
          [value]="sheet().headerRow"
          (change)="moveHeader(row)"
        />
      </span>
    </label>
    @if (sheet().totalRows.length > 0) {
      <p class="small muted">{{ t().totalRows(sheet().totalRows.join(', ')) }}</p>
    }
    @if (byHand() || (sheet().used && !isOnly())) {
      <div class="cluster">
        @if (sheet().used && !isOnly()) {
          <button type="button" class="button" (click)="leaveOut()">{{ t().leaveSheetOut }}</button>
        }
        @if (byHand()) {
          <button type="button" class="button" (click)="changed.emit(undefined)">
            {{ t().findAgain }}
          </button>
        }
      </div>
    }
  </div>
</details>
