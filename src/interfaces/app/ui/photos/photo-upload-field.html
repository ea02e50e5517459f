<fieldset [disabled]="disabled()" [attr.aria-describedby]="noteId">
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
    (picked)="send($event)"
  >
    @if (failure()) {
      <app-notice tone="red" [heading]="t().uploadFailed">
        {{ failureText() }}
        @if (pending()) {
          <button action type="button" class="button" (click)="retry()">
            {{ actions().retry }}
          </button>
        }
      </app-notice>
    } @else if (pending()) {
      <label class="small muted">
        {{ t().uploading }}
        <progress [value]="progress()"></progress>
      </label>
    }
  </app-photo-picker>
</fieldset>
<app-field-note [id]="noteId" [error]="pending() ? undefined : error()" [hint]="hint()" />
