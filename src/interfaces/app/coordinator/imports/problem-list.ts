import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { type ImportProblem, renewalCodes } from '#types/imports/import';
import { actionMessages } from '#shared/messages/core/actions';
import { importMessages } from '#shared/messages/imports/imports';
import { describeDifference, explain } from '#lib/imports/explain';
import { ImportRun } from '#services/device/imports/import-run';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

const ROWS_AT_FIRST = 10;

/** Rows with their problems or their warnings, and the answers that can be given on screen. */
@Component({
  selector: 'app-problem-list',
  imports: [Badge, DownloadButton, IonButton, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './problem-list.html',
  styles: `
    li {
      display: flex;
      flex-wrap: wrap;
      align-items: start;
      gap: 6px 12px;
      padding: 12px 14px;
    }
    li > .stack {
      flex: 1 1 14rem;
    }
    .cause {
      display: block;
    }
  `,
})
export class ProblemList {
  /** The problems of each row. */
  readonly rows = input.required<readonly ImportProblem[][]>();
  readonly namesSheets = input(false);
  readonly areWarnings = input(false, { transform: booleanAttribute });

  protected readonly run = inject(ImportRun);
  protected readonly language = injectLanguage();
  protected readonly t = injectMessages(importMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly shown = signal(ROWS_AT_FIRST);
  protected readonly explain = explain;
  protected readonly file = (): Promise<File> => this.run.badRows(this.language());
  protected readonly describeDifference = describeDifference;
  protected readonly isBusy = computed(() =>
    ['reading', 'importing'].includes(this.run.job()?.stage ?? ''),
  );

  protected canRenew({ code }: ImportProblem): boolean {
    return this.run.job()?.kind === 'customers' && renewalCodes.includes(code);
  }

  protected canIgnore({ code, field }: ImportProblem): boolean {
    const isMoney = field === 'price' || field === 'paid' || field === 'owing';
    return code === 'not_a_baby' || (isMoney && !this.areWarnings());
  }
}
