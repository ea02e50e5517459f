import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import * as z from 'zod/mini';
import { Money } from '#types/billing/money';
import {
  addNamedPackage,
  removeNamedPackage,
  updateNamedPackage,
} from '#types/contract/named-packages';
import { type NamedPackage, NewNamedPackage, PackagePart } from '#types/packages/named-package';
import { namedPackageMessages } from '#shared/messages/packages/named-packages';
import { optionalTypedMoney } from '#lib/billing/typed-money';
import { partErrors } from '#lib/packages/parts';
import { partAfter, readPart, typePart } from '#lib/packages/typed-parts';
import { Api } from '#services/device/api/api';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction, type SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { onceLoaded } from '../booking/once-loaded';
import { fillParts, PartFields, partsArray } from './part-fields';

const TypedNamedPackage = z.extend(NewNamedPackage, {
  parts: z.array(z.extend(PackagePart, { price: optionalTypedMoney(Money) })),
});

/** Adds a named package, or with `saved` edits it. */
@Component({
  selector: 'app-named-package-dialog',
  imports: [Dialog, Form, Icon, IonButton, PartFields, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="saved() ? t().edit : t().add">
      <form [appForm]="saving">
        <app-text-field
          [control]="form.controls.name"
          [label]="t().name"
          [placeholder]="t().nameExample"
        />
        <app-part-fields [priced]="true" [control]="form.controls.parts" [typed]="typed().parts" />
      </form>
      @if (saved(); as saved) {
        <ion-button
          fill="outline"
          class="tone-red"
          [attr.aria-busy]="removing.busy()"
          (click)="remove(saved)"
        >
          <ion-icon slot="start" name="trash" /> {{ t().remove }}
        </ion-button>
      }
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class NamedPackageDialog {
  readonly saved = input<NamedPackage>();

  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(namedPackageMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    parts: partsArray(),
  });
  protected readonly typed = injectFormValue(this.form);
  private readonly filled = onceLoaded(
    computed(() => this.saved() ?? null),
    (saved) => {
      this.form.controls.name.setValue(saved?.name ?? '');
      fillParts(
        this.form.controls.parts,
        saved?.parts.map(typePart) ?? [partAfter([]) ?? []].flat(),
      );
    },
  );

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: TypedNamedPackage,
    toInput: ({ name, parts }) => ({
      name,
      parts: parts.map((part) => ({ ...readPart(part), price: part.price })),
    }),
    check: ({ parts }) => partErrors(parts.map(readPart)),
    draft: () => (this.filled() ? `named package ${this.saved()?.id ?? 'new'}` : undefined),
    restore: ({ name, parts }) => {
      this.form.controls.name.setValue(name);
      fillParts(this.form.controls.parts, parts);
    },
    send: (body, options) => this.send(body, options),
    done: () => this.dialog.close(),
    explain: ({ code }) => (code === 'duplicate' ? this.t().nameTaken : undefined),
  });

  protected readonly removing = injectAction(async (id: string, options) => {
    await this.api.call(removeNamedPackage, { params: { id } }, options);
    this.dialog.close();
  });

  protected async remove({ id, name }: NamedPackage): Promise<void> {
    const { removeQuestion, removeText: text, remove: confirm } = this.t();
    if (await this.confirm({ heading: removeQuestion(name), text, confirm, danger: true }))
      await this.removing.run(id);
  }

  private send(wanted: NewNamedPackage, options: SendOptions): Promise<NamedPackage> {
    const saved = this.saved();
    if (!saved) return this.api.call(addNamedPackage, { body: wanted }, options);
    const body = { ...wanted, version: saved.version };
    return this.api.call(updateNamedPackage, { params: { id: saved.id }, body }, options);
  }
}
