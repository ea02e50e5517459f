import {
  inject,
  Injectable,
  Injector,
  type InputSignalWithTransform,
  type Type,
} from '@angular/core';
import { ModalController } from '@ionic/angular/modal-controller';
import { Overlays } from './overlays';

/** A dialog's way to close itself: `readonly dialog = inject<DialogRef<Result>>(DialogRef)`. */
export abstract class DialogRef<Result = void> {
  abstract close(result?: Result): void;
}

type ResultOf<Content> = Content extends { dialog: DialogRef<infer Result> } ? Result : void;

type InputsOf<Content> = {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- input signals are invariant
  [Key in keyof Content]?: Content[Key] extends InputSignalWithTransform<any, infer Value>
    ? Value
    : never;
};

/** A sheet is as tall as its content, and goes when it is pulled down. */
const sheet = { breakpoints: [0, 1], initialBreakpoint: 1, handle: false };

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly injector = inject(Injector);
  private readonly modals = inject(ModalController);
  private readonly overlays = inject(Overlays);

  /** Shows a component whose template is an `<app-dialog>`. Undefined if it was dismissed. */
  open<Content>(
    content: Type<Content>,
    inputs: InputsOf<Content> = {},
  ): Promise<ResultOf<Content> | undefined> {
    return this.overlays.show<ResultOf<Content>>(content, async () => {
      const dialog: DialogRef<unknown> = { close: (result) => void modal.dismiss(result) };
      const modal = await this.modals.create({
        component: content,
        componentProps: inputs,
        cssClass: 'dialog',
        injector: Injector.create({
          parent: this.injector,
          providers: [{ provide: DialogRef, useValue: dialog }],
        }),
        ...(matchMedia('(min-width: 640px)').matches ? {} : sheet),
      });
      return modal;
    });
  }
}
