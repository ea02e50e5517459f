<div class="stack">
  <ion-card
    class="stack drop"
    [class.over]="isOver()"
    (dragover)="$event.preventDefault(); isOver.set(true)"
    (dragleave)="isOver.set(false)"
    (drop)="drop($event)"
  >
    <input
      #file
      hidden
      type="file"
      accept=".xlsx,.xls,.csv,.tsv,.txt,text/*"
      (change)="pick(file.files)"
    />
    <app-disc icon="cloud-upload" />
    <span class="cluster">
      <ion-button class="primary" (click)="file.click()">{{ t().chooseFile }}</ion-button>
      <span class="laptop-only">{{ t().dropHere }}</span>
    </span>
    <span class="small muted">{{ t().fileHint }}</span>
  </ion-card>
  <app-text-field
    kind="multiline"
    [control]="cells"
    [label]="t().paste"
    [placeholder]="t().pasteHint"
    (paste)="paste($event)"
  />
  @if (typed().trim()) {
    <ion-button class="primary" (click)="send(typed())">
      {{ t().preview }}
    </ion-button>
  }
</div>

<ion-card class="stack">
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
  <app-download-button [file]="template">
    {{ t().template }}
  </app-download-button>
</ion-card>
