import { Pipe, type PipeTransform } from '@angular/core';
import type { Language } from '#types/accounts/account';
import type { Kit, ServiceType } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { districtName } from '#lib/places/district-name';
import { LanguagePipe } from './language-pipe';

type OneOrMany<Value> = Value | readonly Value[];

function listed<Value extends string>(
  values: OneOrMany<Value>,
  nameOf: (value: Value) => string,
): string {
  return typeof values === 'string' ? nameOf(values) : values.map(nameOf).join(', ');
}

@Pipe({ name: 'service', pure: false })
export class ServicePipe
  extends LanguagePipe<OneOrMany<ServiceType>, 'short'>
  implements PipeTransform
{
  protected format(values: OneOrMany<ServiceType>, language: Language, style?: 'short'): string {
    const { services, shortServices, unknown } = termMessages[language];
    return listed(values, (service) => (style ? shortServices : services)[service] ?? unknown);
  }
}

@Pipe({ name: 'kit', pure: false })
export class KitPipe extends LanguagePipe<OneOrMany<Kit>> implements PipeTransform {
  protected format(values: OneOrMany<Kit>, language: Language): string {
    const { kits, unknown } = termMessages[language];
    return listed(values, (kit) => kits[kit] ?? unknown);
  }
}

@Pipe({ name: 'district', pure: false })
export class DistrictPipe extends LanguagePipe<OneOrMany<string>> implements PipeTransform {
  protected format(codes: OneOrMany<string>, language: Language): string {
    return listed(codes, (code) => districtName(code, language));
  }
}
