import { ChangeDetectorRef, Directive, ElementRef, inject } from '@angular/core';

/** Ionic's chip is only a picture. This makes it a control, for the keyboard and screen readers too. */
@Directive({
  selector: 'ion-chip[appChip]',
  host: {
    role: 'button',
    tabindex: '0',
    // Its new state is there to be read as the click ends, as a real checkbox's is.
    '(click)': 'view.detectChanges()',
    '(keydown.enter)': 'press($event)',
    '(keydown.space)': 'press($event)',
  },
})
export class Chip {
  protected readonly view = inject(ChangeDetectorRef);
  private readonly host = inject<ElementRef<HTMLIonChipElement>>(ElementRef).nativeElement;

  protected press(key: Event): void {
    key.preventDefault();
    if (!this.host.disabled) this.host.click();
  }
}
