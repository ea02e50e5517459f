import {
  ApplicationRef,
  computed,
  createComponent,
  inject,
  Injectable,
  Injector,
  type InputSignalWithTransform,
  signal,
  type Type,
} from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { filter } from 'rxjs';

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

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly application = inject(ApplicationRef);
  private readonly router = inject(Router);
  private readonly hosts = signal<HTMLElement[]>([]);

  /** The element of the dialog that was opened last and is still open. */
  readonly topHost = computed(() => this.hosts().at(-1));

  /** Shows a component whose template is an `<app-dialog>`. Undefined if it was dismissed. */
  open<Content>(
    content: Type<Content>,
    inputs: InputsOf<Content> = {},
  ): Promise<ResultOf<Content> | undefined> {
    return new Promise((resolve) => {
      const close = (result?: ResultOf<Content>): void => {
        if (leaving.closed) return;
        leaving.unsubscribe();
        // Closing before removing hands the focus back to the button that opened it.
        host.querySelector('dialog')?.close();
        component.destroy();
        host.remove();
        this.hosts.update((hosts) => hosts.filter((other) => other !== host));
        resolve(result);
      };
      const leaving = this.router.events
        .pipe(filter((event) => event instanceof NavigationStart))
        .subscribe(() => close());
      const component = createComponent(content, {
        environmentInjector: this.application.injector,
        elementInjector: Injector.create({
          providers: [{ provide: DialogRef, useValue: { close } }],
        }),
      });
      const host = component.location.nativeElement as HTMLElement;
      for (const [name, value] of Object.entries(inputs)) component.setInput(name, value);
      document.body.append(host);
      this.hosts.update((hosts) => [...hosts, host]);
      this.application.attachView(component.hostView);
    });
  }
}
