<label class="field-label" [for]="id">
  {{ label() }}
  @if (optional()) {
    <span class="field-optional">({{ words().optional }})</span>
  }
</label>
<ng-content />
<div class="field-box">
  @if (kind() === 'multiline') {
    <textarea
      #box
      rows="3"
      [id]="id"
      [placeholder]="placeholder()"
      [disabled]="disabled()"
      [attr.aria-invalid]="!!error()"
      [attr.aria-describedby]="noteId"
      (input)="onInput()"
      (blur)="onBlur()"
    ></textarea>
  } @else {
    <input
      #box
      [id]="id"
      [type]="revealed() ? 'text' : traits().type"
      [placeholder]="placeholder()"
      [disabled]="disabled()"
      [spellcheck]="kind() === 'text'"
      [attr.inputmode]="traits().inputmode"
      [attr.autocomplete]="autocomplete() ?? traits().autocomplete ?? 'off'"
      [attr.autocapitalize]="traits().autocapitalize"
      [attr.min]="min()"
      [attr.max]="max()"
      [attr.aria-invalid]="!!error()"
      [attr.aria-describedby]="noteId"
      (input)="onInput()"
      (blur)="onBlur()"
    />
  }
  @if (unit()) {
    <span class="field-end">{{ unit() }}</span>
  }
  @if (traits().type === 'password') {
    <button type="button" class="button plain icon tone-grey" (click)="revealed.set(!revealed())">
      <app-icon [name]="revealed() ? 'eye-off' : 'eye'" />
      <span class="visually-hidden">{{
        revealed() ? words().hidePassword : words().showPassword
      }}</span>
    </button>
  }
</div>
<app-field-note [id]="noteId" [error]="error()" [hint]="note()" />
