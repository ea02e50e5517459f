import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import type { BriefSession } from '#types/calendar/calendar';
import { listClosureFamilies } from '#types/contract/leave';
import type { Closure } from '#types/leave/leave';
import { termMessages } from '#shared/messages/core/terms';
import { closureMessages } from '#shared/messages/leave/closures';
import { describeClash, describeWarnings } from '#lib/booking/warnings';
import { chunked, groupBy } from '#lib/core/collections';
import { toggled } from '#lib/core/toggled';
import { isAdultCare } from '#lib/customers/babies';
import { formatDay } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { type ClosureMove, ClosureMoves } from './closure-moves';

const PLANNED_AT_ONCE = 4;

interface Line {
  first: BriefSession;
  move?: ClosureMove;
  /** Why the family is left for the coordinator, if it is. */
  stays?: string;
}

/** Shows where every family's packages would go, and moves those that are ticked. */
@Component({
  selector: 'app-move-all-dialog',
  imports: [Dialog, IonButton, IonCheckbox, LoadState],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().moveAll" [subheading]="closure().name">
      <p class="small muted">{{ t().moveAllText }}</p>
      <app-load-state [loader]="lines" [skeletons]="3" />
      @if (lines.value(); as all) {
        <ul class="list">
          @for (line of all; track line.first.customerId) {
            <li>
              <ion-checkbox
                class="strong"
                labelPlacement="end"
                justify="start"
                [checked]="chosen().includes(line)"
                [disabled]="!!line.stays || moving.busy()"
                (ionChange)="toggle(line)"
              >
                {{ line.first.customerName }}
              </ion-checkbox>
              @if (line.stays) {
                <p class="small toned tone-amber">{{ line.stays }}</p>
              } @else if (line.move) {
                @for (text of describe(line.move); track $index) {
                  <p class="small muted numeric">{{ text }}</p>
                }
              }
            </li>
          }
        </ul>
      }
      <ion-button
        footer
        class="main"
        [disabled]="chosen().length === 0"
        [attr.aria-busy]="moving.busy()"
        (click)="moving.run()"
      >
        {{ moving.busy() ? t().moved(moved(), chosen().length) : t().moveSome(chosen().length) }}
      </ion-button>
    </app-dialog>
  `,
  styles: 'li { padding: 12px 14px; } ion-checkbox + p { margin-top: -12px; }',
})
export class MoveAllDialog {
  readonly closure = input.required<Closure>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly moves = inject(ClosureMoves);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  private readonly terms = injectMessages(termMessages);
  private readonly untickedIds = signal<string[]>([]);
  protected readonly t = injectMessages(closureMessages);
  protected readonly moved = signal(0);

  protected readonly lines = injectLoader(async () => {
    const params = { id: this.closure().id };
    const lines: Line[] = [];
    for (const some of chunked(
      await this.api.all(listClosureFamilies, { params }),
      PLANNED_AT_ONCE,
    ))
      lines.push(...(await Promise.all(some.map(({ visits }) => this.lineOf(visits)))).flat());
    return lines;
  });
  protected readonly chosen = computed(() =>
    (this.lines.value() ?? []).filter(
      ({ first, stays }) => !stays && !this.untickedIds().includes(first.customerId),
    ),
  );

  protected readonly moving = injectAction<void>(async () => {
    const moves = this.chosen().flatMap(({ move }) => move ?? []);
    for (const move of moves) {
      if (await this.moves.applyIfPlain(move, this.closure().name))
        this.moved.update((count) => count + 1);
    }
    this.toasts.show(this.t().moved(this.moved(), this.lines.value()?.length ?? 0));
    this.dialog.close(true);
  });

  protected toggle({ first }: Line): void {
    this.untickedIds.update((ids) => toggled(ids, first.customerId));
  }

  /** "Tắm bé: 6 ca, T5 11/02 – T3 16/02", for each package. */
  protected describe({ rows }: ClosureMove): string[] {
    return [...groupBy(rows, (row) => row.before?.packageId).values()].flatMap((members) =>
      members.slice(0, 1).map(({ service, startAt }) => {
        const ends = new Set([startAt, members.at(-1)?.startAt ?? startAt]);
        const days = [...ends].map((time) => formatDay(time, this.language())).join(' – ');
        return this.t().packageMove(this.terms().shortServices[service], members.length, days);
      }),
    );
  }

  private async lineOf(sessions: BriefSession[]): Promise<Line[]> {
    const [first] = sessions;
    if (!first) return [];
    // A patient cannot wait for the end of a holiday.
    if (sessions.some(({ service }) => isAdultCare(service)))
      return [{ first, stays: this.t().adultCare }];
    const move = await this.moves.plan(first);
    const troubles = move && (await this.moves.troublesOf(move));
    if (!troubles) return [{ first, stays: this.t().changedMeanwhile }];
    const [check] = troubles;
    const stays =
      check &&
      (describeClash(check, this.language()) ?? describeWarnings(check, this.language())[0]);
    return [{ first, move, stays }];
  }
}
