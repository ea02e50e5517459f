import { Pipe, type PipeTransform } from '@angular/core';
import { LanguagePipe } from '#interfaces/app/ui/text/language-pipe';
import { districtName } from '#lib/places/district-name';
import { fold } from '#lib/text/search';
import type { Language } from '#types/account';
import type { SessionCustomer } from '#types/session';

/** The address with its district, unless it was typed with it. */
@Pipe({ name: 'address', pure: false })
export class AddressPipe extends LanguagePipe<SessionCustomer> implements PipeTransform {
  protected format({ address, district }: SessionCustomer, language: Language): string {
    const hasDistrict = fold(address).endsWith(fold(districtName(district, 'vi')));
    return hasDistrict ? address : `${address}, ${districtName(district, language)}`;
  }
}
