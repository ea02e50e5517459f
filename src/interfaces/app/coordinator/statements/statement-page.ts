import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { getCompany } from '#types/contract/company';
import { decideTransfer, getSampleStatement, importStatement } from '#types/contract/statements';
import type { Mapping } from '#types/imports/import';
import {
  type StatementLine,
  type StatementResult,
  Transfer,
  type TransferDecision,
} from '#types/statements/statement';
import { actionMessages } from '#shared/messages/core/actions';
import { importMessages } from '#shared/messages/imports/imports';
import { statementMessages } from '#shared/messages/statements/statement';
import { sumOf } from '#lib/billing/money';
import { Api } from '#services/device/api/api';
import { ApiFailure, isRefusal } from '#services/device/api/api-failure';
import { copyOfSpreadsheet } from '#services/device/imports/spreadsheet-copy';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Skeleton } from '#interfaces/app/ui/loading/skeleton';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Page } from '#interfaces/app/ui/page/page';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { FileDrop } from '../imports/file-drop';
import { uploadFailureText } from '../imports/upload-failure';
import { StatementFaults } from './statement-faults';
import type { Answer } from './suggestion-row';
import { TransferList } from './transfer-list';

/** Each decision is saved at once, and the file is then judged again, since balances have changed. */
@Component({
  selector: 'app-statement-page',
  imports: [
    Disc,
    FileDrop,
    IconLine,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    IonList,
    MoneyPipe,
    Notice,
    Page,
    Skeleton,
    StatementFaults,
    TransferList,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './statement-page.html',
  styles: '.file { overflow-wrap: anywhere; }',
})
export class StatementPage {
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  protected readonly language = injectLanguage();
  protected readonly t = injectMessages(statementMessages);
  protected readonly imports = injectMessages(importMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly isRefusal = isRefusal;
  protected readonly uploadFailureText = uploadFailureText;

  protected readonly file = signal<File | undefined>(undefined);
  protected readonly mapping = signal<Mapping>({});
  protected readonly company = injectLoader(() => this.api.call(getCompany));
  protected readonly statement = injectLoader(async () => this.send());
  protected readonly matched = computed(
    () => this.statement.value()?.lines.filter(({ status }) => status === 'matched') ?? [],
  );

  protected readonly opening = injectAction(
    async (chosen: File | null) => {
      const file = chosen
        ? await copyOfSpreadsheet(chosen)
        : await this.api.download(getSampleStatement);
      this.mapping.set({});
      this.file.set(file);
    },
    (failure) => this.toasts.show(uploadFailureText(failure, this.language()), { failed: true }),
  );

  /** It needs no idempotency key: sent again, the file records only what is still missing. */
  protected readonly recording = injectAction(async () => {
    const result = await this.send('true');
    this.statement.set(result);
    if (result?.created) this.toasts.show(this.t().recorded(result.created));
  });

  private readonly deciding = injectAction(
    async (body: TransferDecision, options) => {
      this.toasts.dismiss();
      await this.api.call(decideTransfer, { body }, options);
      await this.statement.reload();
    },
    async (failure) => {
      const isOutdated =
        failure instanceof ApiFailure &&
        ['duplicate', 'stale', 'not_found'].includes(failure.code ?? '');
      this.toasts.show(isOutdated ? this.t().changed : failureText(failure, this.language()), {
        failed: true,
      });
      if (isOutdated) await this.statement.reload();
    },
  );

  protected readonly isWriting = computed(() => this.recording.busy() || this.deciding.busy());

  protected totalOf(lines: readonly StatementLine[]): number {
    return sumOf(lines, ({ amount }) => amount);
  }

  protected decide({ line, answer }: { line: StatementLine; answer: Answer }): void {
    void this.deciding.run({ transfer: Transfer.parse(line), ...answer });
  }

  private send(commit?: 'true'): Promise<StatementResult> | undefined {
    const [file, mapping] = [this.file(), JSON.stringify(this.mapping())];
    return file && this.api.upload(importStatement, file, { query: { commit, mapping } });
  }
}
