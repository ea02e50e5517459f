<div class="stack">
  <app-file-drop (chosen)="chosen.emit($event)" />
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
