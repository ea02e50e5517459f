<fieldset [attr.aria-describedby]="noteId">
  <legend class="field-label">
    {{ label() }}
    @if (optional()) {
      <span class="field-optional">({{ words().optional }})</span>
    }
  </legend>
  <app-photo-picker
    [purpose]="purpose()"
    [label]="label()"
    [photo]="unsent() ?? value()"
    [removable]="optional()"
    [disabled]="disabled()"
    (picked)="send($event)"
  >
    @if (failure()) {
      <app-notice tone="red" [heading]="t().uploadFailed">
        {{ failureText() }}
        @if (pending()) {
          <ion-button action (click)="retry()">
            {{ actions().retry }}
          </ion-button>
        }
      </app-notice>
    } @else if (pending()) {
      <p class="small muted">{{ t().uploading }}</p>
      <ion-progress-bar [attr.aria-label]="t().uploading" [value]="progress()" />
    }
  </app-photo-picker>
</fieldset>
<app-field-note [id]="noteId" [error]="pending() ? undefined : error()" [hint]="hint()" />
