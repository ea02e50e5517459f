<app-dialog size="tall" [heading]="heading()">
  <app-search-box
    toolbar
    instant
    [label]="t().districtSearch"
    [(query)]="query"
    (entered)="$event && choose(rows()[0]?.match)"
  />

  @if (onChange() && !query()) {
    <div class="columns">
      <button type="button" class="button" (click)="tickAll()">{{ t().chooseAll }}</button>
      <button type="button" class="button tone-grey" (click)="tick([])">
        {{ t().chooseNone }}
      </button>
    </div>
  }

  <div class="list">
    @for (row of rows(); track row.code + row.detail) {
      @if (onChange()) {
        <label class="check" appRow [heading]="row.name" [detail]="row.detail">
          <input
            start
            type="checkbox"
            [checked]="ticked().includes(row.code)"
            (change)="choose(row.match)"
          />
        </label>
      } @else {
        <button
          type="button"
          appRow
          [heading]="row.name"
          [detail]="row.detail"
          (click)="choose(row.match)"
        >
          @if (ticked().includes(row.code)) {
            <app-icon end class="toned" name="check" />
          }
        </button>
      }
    }
  </div>
  @if (rows().length === 0) {
    <app-empty icon="location" [heading]="t().noDistrict" [text]="t().noDistrictHint" />
  }

  @if (onChange()) {
    <button footer type="button" class="button main" (click)="dialog.close()">
      {{ t().doneWith(ticked().length) }}
    </button>
  }
</app-dialog>
