import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import type { NamedPackage } from '#types/packages/named-package';
import { namedPackageMessages } from '#shared/messages/packages/named-packages';
import { describeParts } from '#lib/packages/parts';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** The id of one of the company's named packages, or null to choose the services by hand. */
@Component({
  selector: 'app-named-package-field',
  imports: [ChipsField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-chips-field
      [control]="control()"
      [label]="t().choose"
      [choices]="choices()"
      [hint]="hint()"
    />
  `,
})
export class NamedPackageField {
  readonly control = input.required<FormControl<string | null>>();
  readonly packages = input.required<readonly NamedPackage[]>();
  readonly chosen = input<NamedPackage>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(namedPackageMessages);
  protected readonly choices = computed(() => [
    ...this.packages().map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: this.t().custom },
  ]);
  protected readonly hint = computed(() => {
    const chosen = this.chosen();
    return chosen && describeParts(chosen.parts, this.language());
  });
}
