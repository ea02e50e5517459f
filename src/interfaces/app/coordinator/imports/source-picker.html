<div class="stack">
  <label class="card stack drop" [class.over]="isOver()">
    <input
      #file
      class="covering-input"
      type="file"
      accept=".xlsx,.xls,.csv,.tsv,.txt,text/*"
      [attr.aria-label]="t().chooseFile"
      (change)="pick(file)"
      (dragenter)="isOver.set(true)"
      (dragleave)="isOver.set(false)"
      (drop)="isOver.set(false)"
    />
    <app-disc icon="cloud-upload" />
    <span class="cluster">
      <span class="button primary">{{ t().chooseFile }}</span>
      <span class="laptop-only">{{ t().dropHere }}</span>
    </span>
    <span class="small muted">{{ t().fileHint }}</span>
  </label>
  <label class="field">
    <span class="field-label">{{ t().paste }}</span>
    <span class="field-box">
      <textarea
        #cells
        spellcheck="false"
        [placeholder]="t().pasteHint"
        (paste)="paste($event)"
        (input)="typed.set(cells.value)"
      ></textarea>
    </span>
  </label>
  @if (typed().trim()) {
    <button type="button" class="button primary" (click)="send(typed())">{{ t().preview }}</button>
  }
</div>

<section class="card stack">
  <div class="stack tight">
    <h2>{{ t().columnsRead }}</h2>
    <p class="small muted">{{ t().columnsText }}</p>
  </div>
  <h3 class="small">{{ t().required }}</h3>
  <div class="cluster">
    @for (field of required(); track field) {
      <app-badge tone="teal">{{ titles()[field] }}</app-badge>
    }
  </div>
  <h3 class="small">{{ t().optional }}</h3>
  <div class="cluster">
    @for (field of optional(); track field) {
      <app-badge>{{ titles()[field] }}</app-badge>
    }
  </div>
  <button class="button" [appDownload]="template">{{ t().template }}</button>
</section>
