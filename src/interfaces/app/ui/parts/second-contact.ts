import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Customer } from '#types/customers/customer';
import { formatPhone } from '#lib/text/format/numbers';
import { CallButton } from './call-button';

export type Contact = Partial<Pick<Customer, 'contactName' | 'contactPhone'>>;

/** Whom to call when the customer does not answer. */
@Component({
  selector: 'app-second-contact',
  imports: [CallButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', '[hidden]': '!text()' },
  template: `
    @if (of().contactPhone; as phone) {
      <app-call-button look="outline" class="numeric" [phone]="phone">{{ text() }}</app-call-button>
    } @else {
      <p class="small muted">{{ text() }}</p>
    }
  `,
})
export class SecondContact {
  readonly of = input.required<Contact>();

  protected readonly text = computed(() => {
    const { contactName, contactPhone } = this.of();
    const unbroken = formatPhone(contactPhone ?? '').replaceAll(' ', '\u00A0');
    return [contactName, unbroken].filter(Boolean).join(' · ');
  });
}
