import { Directive, inject, input } from '@angular/core';
import type { Application, Transition } from '#types/applications/application';
import { moveApplication } from '#types/contract/applications';
import type { Problem } from '#types/core/problem';
import { applicationDeskMessages } from '#shared/messages/applications/review';
import { hiringMessages } from '#shared/messages/applications/terms';
import { Api } from '#services/device/api/api';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** A dialog whose form takes an application to another status. */
@Directive()
export abstract class TransitionDialog {
  readonly application = input.required<Application>();
  readonly dialog = inject<DialogRef>(DialogRef);

  private readonly api = inject(Api);
  protected readonly t = injectMessages(applicationDeskMessages);
  protected readonly terms = injectMessages(hiringMessages);

  /** The part of a submission's settings that all these forms share. */
  protected readonly transition = {
    send: (transition: Transition, options: SendOptions): Promise<Application> => {
      const { id, version } = this.application();
      const request = { params: { id }, body: { ...transition, version } };
      return this.api.call(moveApplication, request, options);
    },
    explain: ({ code }: Problem): string | undefined =>
      code === 'stale' || code === 'wrong_status' ? this.t().overtaken : undefined,
    done: (): void => this.dialog.close(),
  };
}
