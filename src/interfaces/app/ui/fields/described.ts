import { Directive, effect, ElementRef, inject, input, signal } from '@angular/core';

/** Ties the input inside an Ionic one to a field's label and note, which stand outside it. */
@Directive({ selector: 'ion-input[appDescribedBy], ion-textarea[appDescribedBy]' })
export class Described {
  readonly appDescribedBy = input.required<string>();
  readonly invalid = input(false);
  /** For the label's `for`. */
  readonly inputId = signal<string | undefined>(undefined);

  private readonly host = inject<ElementRef<HTMLIonInputElement>>(ElementRef).nativeElement;

  constructor() {
    effect(() => void this.describe(this.appDescribedBy(), this.invalid()));
  }

  private async describe(noteId: string, invalid: boolean): Promise<void> {
    const box = (await this.host.getInputElement()) as HTMLInputElement | undefined;
    box?.setAttribute('aria-describedby', noteId);
    box?.setAttribute('aria-invalid', String(invalid));
    this.inputId.set(box?.id);
  }
}
