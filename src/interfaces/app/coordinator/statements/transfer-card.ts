import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { PayerSuggestion, StatementLine, TransferStatus } from '#types/statements/statement';
import { importMessages } from '#shared/messages/imports/imports';
import { statementMessages } from '#shared/messages/statements/statement';
import { describePayer } from '#lib/statements/describe-payer';
import { formatDay } from '#lib/text/format/dates';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Badge } from '#interfaces/app/ui/parts/badge';
import type { IconName } from '#interfaces/app/ui/parts/icons';
import type { Tone } from '#interfaces/app/ui/parts/tone';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { PayerDialog } from './payer-dialog';
import { type Answer, PayerSuggestionRow } from './suggestion-row';

const looks: Record<TransferStatus, { tone: Tone; icon: IconName }> = {
  matched: { tone: 'blue', icon: 'check' },
  undecided: { tone: 'amber', icon: 'help' },
  recorded: { tone: 'green', icon: 'check-circle' },
  set_aside: { tone: 'grey', icon: 'remove' },
  voided: { tone: 'red', icon: 'ban' },
};

/** One transfer as the bank tells it, beside whose it is or may be. */
@Component({
  selector: 'app-transfer-card',
  imports: [Badge, IonButton, IonCard, IonRouterLink, MoneyPipe, PayerSuggestionRow, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './transfer-card.html',
  styles: `
    ion-card {
      display: flex;
      flex-wrap: wrap;
      gap: 12px 24px;
    }
    .told {
      flex: 2 1 15rem;
    }
    .whose {
      flex: 3 1 24rem;
    }
    .told,
    .whose {
      min-width: 0;
      overflow-wrap: anywhere;
    }
  `,
})
export class TransferCard {
  readonly line = input.required<StatementLine>();
  readonly busy = input(false);
  readonly answered = output<Answer>();

  private readonly dialogs = inject(Dialogs);
  private readonly imports = injectMessages(importMessages);
  protected readonly language = injectLanguage();
  protected readonly t = injectMessages(statementMessages);
  protected readonly describePayer = describePayer;
  protected readonly look = computed(() => looks[this.line().status]);
  protected readonly place = computed(() => {
    const { paidOn, clock, sender, row } = this.line();
    const day = formatDay(paidOn, this.language(), 'date');
    return [clock ? `${day} ${clock}` : day, sender, this.imports().row(row)]
      .filter(Boolean)
      .join(' · ');
  });

  /** Many families pay the same amount, so that alone is only a hint. */
  protected namesPayer({ clues }: PayerSuggestion): boolean {
    return clues.some((clue) => clue !== 'amount');
  }

  protected async findPayer(): Promise<void> {
    const answer = await this.dialogs.open(PayerDialog, { transfer: this.line() });
    if (answer) this.answered.emit(answer);
  }
}
