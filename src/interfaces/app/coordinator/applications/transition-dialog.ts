import { Directive, inject, input, linkedSignal } from '@angular/core';
import type { Application, Transition } from '#types/applications/application';
import { moveApplication } from '#types/contract/applications';
import type { Problem, ProblemCode } from '#types/core/problem';
import { applicationDeskMessages } from '#shared/messages/applications/review';
import { hiringMessages } from '#shared/messages/applications/terms';
import { Api } from '#services/device/api/api';
import { problemCodeOf } from '#services/device/api/api-failure';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const isOvertaken = (code?: ProblemCode): boolean => code === 'stale' || code === 'wrong_status';

/** A dialog whose form takes an application to another status. */
@Directive()
export abstract class TransitionDialog {
  readonly application = input.required<Application>();
  /** Refreshes the page behind, and gives what it now shows. */
  readonly reload = input.required<() => Promise<Application | undefined>>();
  readonly dialog = inject<DialogRef>(DialogRef);

  private readonly api = inject(Api);
  protected readonly t = injectMessages(applicationDeskMessages);
  protected readonly terms = injectMessages(hiringMessages);
  /** The application as the coordinator last saw it. */
  protected readonly seen = linkedSignal(() => this.application());

  /** The part of a submission's settings that all these forms share. */
  protected readonly transition = {
    send: (transition: Transition, options: SendOptions): Promise<Application> =>
      this.send(transition, options),
    explain: ({ code }: Problem): string | undefined =>
      isOvertaken(code) ? this.t().overtaken : undefined,
    done: (): void => this.dialog.close(),
  };

  private async send(transition: Transition, options: SendOptions): Promise<Application> {
    const { id, version } = this.seen();
    try {
      const request = { params: { id }, body: { ...transition, version } };
      return await this.api.call(moveApplication, request, options);
    } catch (error) {
      if (isOvertaken(problemCodeOf(error))) this.seen.set((await this.reload()()) ?? this.seen());
      throw error;
    }
  }
}
