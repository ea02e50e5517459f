import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { PayerSuggestion, TransferDecision } from '#types/statements/statement';
import { statementMessages } from '#shared/messages/statements/statement';
import { describePayer } from '#lib/statements/describe-payer';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

export type Answer = Omit<TransferDecision, 'transfer'>;

/** A customer whom a transfer may be from, why, and the way to say that it is. */
@Component({
  selector: 'app-payer-suggestion',
  imports: [Badge, DayPipe, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    class: 'panel tone-grey',
    role: 'group',
    '[attr.aria-label]': 'suggestion().customer.name',
  },
  template: `
    @let customer = suggestion().customer;
    @let sameAs = suggestion().sameAs;
    <div class="stack tight who">
      <p class="strong">{{ customer.name }}</p>
      <p class="small muted">{{ facts() }}</p>
      <div class="cluster">
        @for (clue of suggestion().clues; track clue) {
          <app-badge tone="teal" icon="check">{{ t().clues[clue] }}</app-badge>
        }
        @if (sameAs) {
          <app-badge tone="amber" icon="edit">{{
            t().enteredOn(sameAs.paidAt | day: 'date')
          }}</app-badge>
        }
      </div>
    </div>
    <div class="cluster tone-teal">
      @if (sameAs) {
        <ion-button
          [class.primary]="isLikely()"
          [fill]="isLikely() ? 'solid' : 'outline'"
          [disabled]="busy()"
          (click)="answer($event, { paymentId: sameAs.paymentId })"
        >
          {{ t().isSame }}
        </ion-button>
      }
      <ion-button
        [class.primary]="isLikely() && !sameAs"
        [fill]="isLikely() && !sameAs ? 'solid' : 'outline'"
        [disabled]="busy()"
        (click)="answer($event, { customerId: customer.id })"
      >
        {{ sameAs ? t().isAnother : t().recordForHer }}
      </ion-button>
    </div>
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 10px 16px;
    }
    .who {
      flex: 1 1 14rem;
      min-width: 0;
      overflow-wrap: anywhere;
    }
    .cluster:empty {
      display: none;
    }
  `,
})
export class PayerSuggestionRow {
  readonly suggestion = input.required<PayerSuggestion>();
  /** It is the obvious answer, so its button stands out. */
  readonly isLikely = input(true);
  readonly busy = input(false);
  readonly answered = output<Answer>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(statementMessages);
  protected readonly facts = computed(() =>
    describePayer(this.suggestion().customer, this.language()),
  );

  /** A decided transfer shrinks, which can bring the next one's button under a double click. */
  protected answer(click: MouseEvent, answer: Answer): void {
    if (click.detail < 2) this.answered.emit(answer);
  }
}
