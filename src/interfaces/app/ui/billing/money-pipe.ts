import { Pipe, type PipeTransform } from '@angular/core';
import { formatMoney } from '#lib/billing/money';
import { LanguagePipe } from '../text/language-pipe';

@Pipe({ name: 'money', pure: false })
export class MoneyPipe extends LanguagePipe<number, never> implements PipeTransform {
  protected readonly format = formatMoney;
}
