import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { type ImportResult, SAMPLE_SIZE } from '#types/imports/import';
import { importMessages } from '#shared/messages/imports/imports';
import { factsOf } from '#lib/imports/sample-facts';
import { ImportRun } from '#services/device/imports/import-run';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe, PhonePipe } from '#interfaces/app/ui/text/number-pipes';

/** Any good row with all that will be stored from it, so that a misread cell stands out. */
@Component({
  selector: 'app-sample-list',
  imports: [AmountPipe, Badge, IonButton, Notice, PhonePipe, SearchBox],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <h2>{{ t().sample }}</h2>
    @if (preview().created > pageSize) {
      <app-search-box [label]="t().findRow" [(query)]="query" />
    }
    @if (page.failure(); as failure) {
      <app-notice tone="red">{{ failureText(failure, language()) }}</app-notice>
    }
    @if (rows().length > 0) {
      <ul class="list numeric">
        @for (row of rows(); track $index) {
          <li>
            <div class="who">
              <span class="strong">{{ row.name }}</span>
              <span class="small muted">{{ t().row(row.row) }} · {{ row.phone | phone }}</span>
              @if (row.packages && !row.customer) {
                <app-badge tone="blue">{{ t().hasRecord }}</app-badge>
              }
            </div>
            <dl class="small">
              @for (fact of row.facts; track $index) {
                <dt class="muted">{{ fact[0] }}</dt>
                <dd>{{ fact[1] }}</dd>
              }
            </dl>
          </li>
        }
      </ul>
    } @else if (query()) {
      <p class="muted" role="status">{{ t().noRowFound }}</p>
    }
    @if (total() > pageSize) {
      <div class="spread">
        <ion-button [disabled]="offset() === 0" (click)="offset.set(offset() - pageSize)">
          {{ t().earlierRows }}
        </ion-button>
        <p class="small muted numeric" role="status">
          {{ offset() + 1 | amount }}–{{ offset() + rows().length | amount }} /
          {{ total() | amount }}
        </p>
        <ion-button
          [disabled]="offset() + pageSize >= total()"
          (click)="offset.set(offset() + pageSize)"
        >
          {{ t().laterRows }}
        </ion-button>
      </div>
    }
  `,
  styles: `
    li {
      display: flex;
      flex-wrap: wrap;
      gap: 6px 16px;
      padding: 12px 14px;
      overflow-wrap: anywhere;
    }
    .who {
      display: flex;
      flex: 1 1 12rem;
      flex-direction: column;
      align-items: start;
    }
    dl {
      display: grid;
      flex: 4 1 20rem;
      grid-template-columns: min(35%, 11rem) 1fr;
      gap: 2px 12px;
      margin: 0;
    }
    dd {
      margin: 0;
      white-space: pre-line;
    }
  `,
})
export class SampleList {
  readonly preview = input.required<ImportResult>();

  private readonly run = inject(ImportRun);
  protected readonly language = injectLanguage();
  protected readonly t = injectMessages(importMessages);
  protected readonly failureText = failureText;
  protected readonly pageSize = SAMPLE_SIZE;
  protected readonly query = signal('');
  protected readonly offset = linkedSignal({
    source: () => [this.query(), this.preview()],
    computation: () => 0,
  });

  protected readonly page = injectLoader(async () => {
    const [{ sample, created }, q, offset] = [this.preview(), this.query(), this.offset()];
    return q || offset ? this.run.findRows({ q, offset }) : { items: sample, total: created };
  });
  protected readonly total = computed(() => this.page.value()?.total ?? 0);
  protected readonly rows = computed(() =>
    (this.page.value()?.items ?? []).map((row) => ({
      ...row,
      facts: factsOf(row, this.language()),
    })),
  );
}
