<details class="card" [open]="isOpen()">
  <summary>
    <span class="grow strong">{{ t().mapping }}{{ isOnly() ? '' : ': ' + sheet().name }}</span>
    @if (sheet().used) {
      <app-badge [tone]="hasProblems() ? 'red' : 'teal'">{{
        t().mapped(mapped(), columns().length)
      }}</app-badge>
    } @else {
      <app-badge>{{ t().leftOut }}</app-badge>
    }
  </summary>
  <div class="stack loose">
    <div class="card-grid">
      @for (column of columns(); track column.index) {
        <label class="field tight">
          <span class="field-label">{{ column.name }}</span>
          <span class="small muted">{{ column.example || '–' }}</span>
          <span class="field-box">
            <select
              #choice
              [class.muted]="!column.field"
              (change)="assign(column.index, choice.value)"
            >
              <option value="" [selected]="!column.field">{{ t().ignore }}</option>
              @for (field of fields(); track field) {
                <option [value]="field" [selected]="field === column.field">
                  {{ titles()[field] }}{{ required().includes(field) ? ' *' : '' }}
                </option>
              }
            </select>
          </span>
        </label>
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
