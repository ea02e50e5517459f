import { Pipe, type PipeTransform } from '@angular/core';
import type { Language } from '#types/accounts/account';
import type { Customer } from '#types/customers/customer';
import { districtName } from '#lib/places/district-name';
import { fold } from '#lib/text/search';
import { LanguagePipe } from './language-pipe';

type Home = Pick<Customer, 'address' | 'district'>;

/** The address with its district, unless it was typed with it. An erased family has no address. */
@Pipe({ name: 'address', pure: false })
export class AddressPipe extends LanguagePipe<Home> implements PipeTransform {
  protected format({ address, district }: Home, language: Language): string {
    if (fold(address).endsWith(fold(districtName(district, 'vi')))) return address;
    return [address, districtName(district, language)].filter(Boolean).join(', ');
  }
}
