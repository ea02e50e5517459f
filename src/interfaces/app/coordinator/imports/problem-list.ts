import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { ImportProblem } from '#types/imports/import';
import { actionMessages } from '#shared/messages/core/actions';
import { importMessages } from '#shared/messages/imports/imports';
import { explain } from '#lib/imports/explain';
import { ImportRun } from '#services/device/imports/import-run';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

const ROWS_AT_FIRST = 10;

/** Each bad row with its cells and causes, and all of them as a file. */
@Component({
  selector: 'app-problem-list',
  imports: [Badge, DownloadButton, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="spread" style="row-gap: 8px">
      <div class="stack tight">
        <h2>{{ t().problems }}</h2>
        <p class="small muted">{{ t().problemsText }}</p>
      </div>
      <app-download-button [file]="file">
        {{ t().badRows }}
      </app-download-button>
    </div>
    <ul class="list">
      @for (problems of rows().slice(0, shown()); track $index) {
        <li>
          @if (problems[0]; as first) {
            <app-badge tone="red"
              >{{ namesSheets() ? first.sheet + ' · ' : '' }}{{ t().row(first.row) }}</app-badge
            >
          }
          <div class="stack tight">
            @for (problem of problems; track $index) {
              <p>
                <span class="strong">{{ problem.column }}</span>
                @if (problem.value) {
                  <span class="typed"> “{{ problem.value }}”</span>
                }
                <span class="cause small muted">{{ explain(problem, language()) }}</span>
              </p>
            }
          </div>
        </li>
      }
    </ul>
    @if (rows().length > shown()) {
      <ion-button fill="clear" (click)="shown.set(shown() * 3)">
        {{ actions().showMore }}
      </ion-button>
    }
  `,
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

  private readonly run = inject(ImportRun);
  protected readonly language = injectLanguage();
  protected readonly t = injectMessages(importMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly shown = signal(ROWS_AT_FIRST);
  protected readonly explain = explain;
  protected readonly file = (): Promise<File> => this.run.badRows(this.language());
}
