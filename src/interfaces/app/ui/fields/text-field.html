<label class="field-label" [for]="box()?.inputId()">
  {{ label() }}
  @if (optional()) {
    <span class="field-optional">({{ words().optional }})</span>
  }
</label>
<ng-content />
<div class="field-box">
  @if (kind() === 'multiline') {
    <ion-textarea
      autocapitalize="sentences"
      [rows]="2"
      [autoGrow]="true"
      [spellcheck]="true"
      [value]="value()"
      [placeholder]="placeholder()"
      [disabled]="disabled()"
      [appDescribedBy]="noteId"
      [invalid]="!!error()"
      (ionInput)="change($event.detail.value ?? '')"
      (ionBlur)="onBlur()"
    />
  } @else {
    <ion-input
      [type]="revealed() ? 'text' : traits().type"
      [value]="value()"
      [placeholder]="placeholder()"
      [disabled]="disabled()"
      [clearOnEdit]="false"
      [spellcheck]="kind() === 'text'"
      [inputmode]="traits().inputmode"
      [autocomplete]="autocomplete() ?? traits().autocomplete ?? 'off'"
      [autocapitalize]="traits().autocapitalize ?? 'sentences'"
      [appDescribedBy]="noteId"
      [invalid]="!!error()"
      (ionInput)="change($event.detail.value ?? '')"
      (ionBlur)="onBlur()"
    />
  }
  @if (unit()) {
    <span class="field-end">{{ unit() }}</span>
  }
  @if (traits().type === 'password') {
    <ion-button fill="clear" class="tone-grey" (click)="revealed.set(!revealed())">
      <ion-icon slot="icon-only" [name]="revealed() ? 'eye-off' : 'eye'" />
      <span class="visually-hidden">{{
        revealed() ? words().hidePassword : words().showPassword
      }}</span>
    </ion-button>
  }
</div>
<app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
