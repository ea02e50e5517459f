import { Pipe, type PipeTransform } from '@angular/core';
import { formatNumber, formatPhone } from '#lib/text/format/numbers';
import { LanguagePipe } from './language-pipe';

@Pipe({ name: 'amount', pure: false })
export class AmountPipe extends LanguagePipe<number, number> implements PipeTransform {
  protected readonly format = formatNumber;
}

@Pipe({ name: 'phone' })
export class PhonePipe implements PipeTransform {
  transform(phone: string | null | undefined): string {
    return formatPhone(phone ?? '');
  }
}
