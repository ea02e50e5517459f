@if (job().preview; as preview) {
  @let badRows = problems().byRow;
  <div class="stack">
    @if (sheetTexts().length > 0) {
      <app-notice tone="red" [heading]="t().cannotRead">
        @for (text of sheetTexts(); track $index) {
          <p>{{ text }}</p>
        }
      </app-notice>
    }
    @if (preview.created + preview.skipped + badRows.length > 0) {
      <div class="columns" style="--min: 5.5rem">
        <app-figure
          class="tone-green"
          [label]="isPreview() ? t().ready : t().created"
          [value]="(isPreview() ? preview.created : run.imported()) | amount"
        />
        <app-figure [label]="t().skipped" [value]="preview.skipped | amount" />
        <app-figure
          [class.tone-red]="badRows.length > 0"
          [label]="t().bad"
          [value]="badRows.length | amount"
        />
      </div>
    }
    @if (withoutCode(); as count) {
      <app-notice icon="key" [heading]="t().withoutPassword(count)">
        {{ t().renewText }}
        <ion-button action (click)="run.commit({ renewCodes: true })">
          {{ t().renew }}
        </ion-button>
      </app-notice>
    }
    @if (leftOut().length > 0) {
      <app-notice tone="amber" [heading]="t().notRead">
        @for (text of leftOut(); track $index) {
          <p>{{ text }}</p>
        }
      </app-notice>
    }
    @if (isPreview()) {
      @for (sheet of preview.sheets; track $index) {
        @if (sheet.headers.length > 0) {
          <app-sheet-mapper
            [kind]="job().kind"
            [sheet]="sheet"
            [byHand]="job().mapping[$index]"
            [isOnly]="preview.sheets.length === 1"
            [hasProblems]="troubledSheets().includes(sheet.name)"
            (changed)="run.remap($index, $event)"
          />
        }
      }
    }
  </div>
  @if (badRows.length > 0) {
    <app-problem-list [rows]="badRows" [namesSheets]="preview.sheets.length > 1" />
  }
  @if (warnedRows().length > 0) {
    <app-problem-list areWarnings [rows]="warnedRows()" [namesSheets]="preview.sheets.length > 1" />
  }
  @if (isPreview() && preview.sample.length > 0) {
    <app-sample-list [preview]="preview" />
  }
} @else if (job().stage === 'reading') {
  <app-skeleton />
}
