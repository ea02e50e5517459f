import { ChangeDetectionStrategy, Component, inject, input, output, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { mergeCustomers } from '#types/contract/privacy';
import type { Customer } from '#types/customers/customer';
import { termMessages } from '#shared/messages/core/terms';
import { mergeMessages } from '#shared/messages/privacy/merge';
import { isSameName } from '#lib/customers/identity';
import { Api } from '#services/device/api/api';
import { ApiFailure } from '#services/device/api/api-failure';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';

/** The other records with a customer's phone, and the way to merge one into hers. */
@Component({
  selector: 'app-same-phone',
  imports: [IonButton, IonCard, Notice, RouterLink, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="stack" role="region" [attr.aria-label]="t().heading">
      <div class="stack tight">
        <h2>{{ t().heading }}</h2>
        <p class="small muted">{{ t().hint }}</p>
      </div>
      @if (failure(); as failure) {
        <app-notice tone="red">{{ failure }}</app-notice>
      }
      @for (other of others(); track other.id) {
        <div class="spread" style="row-gap: 8px">
          <div>
            <a class="strong" [routerLink]="['/coordinator/customers', other.id]">{{
              other.motherName
            }}</a>
            <p class="small muted">
              {{ other.service | service: 'short' }} ·
              {{ terms().customerStatuses[other.status] }} ·
              {{ other.address }}
            </p>
          </div>
          <ion-button [attr.aria-busy]="merger.busy()" (click)="merge(other)">{{
            t().merge
          }}</ion-button>
        </div>
      }
    </ion-card>
  `,
})
export class SamePhone {
  readonly customer = input.required<Customer>();
  readonly others = input.required<readonly Customer[]>();
  readonly merged = output<Customer>();

  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(mergeMessages);
  protected readonly terms = injectMessages(termMessages);
  protected readonly failure = signal<string | undefined>(undefined);

  protected readonly merger = injectAction<string>(
    async (otherId, options) => {
      const params = { id: this.customer().id };
      this.merged.emit(await this.api.call(mergeCustomers, { params, body: { otherId } }, options));
      this.toasts.show(this.t().merged);
    },
    (error) => {
      const problem = error instanceof ApiFailure ? error.problem : undefined;
      const code = problem?.errors?.[0]?.code ?? problem?.code;
      const known: Partial<Record<string, string>> = this.t().refusals;
      this.failure.set(known[code ?? ''] ?? failureText(error, this.language()));
    },
  );

  protected async merge(other: Customer): Promise<void> {
    const [t, kept] = [this.t(), this.customer()];
    this.failure.set(undefined);
    const text = [
      !isSameName(kept.motherName, other.motherName) && t.otherName(other.motherName),
      t.what,
      kept.address !== other.address && t.address(kept.address),
    ];
    const question = { heading: t.question(kept.motherName), confirm: t.confirm, danger: true };
    if (await this.confirm({ ...question, text: text.filter(Boolean).join(' ') }))
      await this.merger.run(other.id);
  }
}
