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
import { IonList } from '@ionic/angular/ion-list';
import type { RequestOf } from '#types/contract/operation';
import { suggestNurses } from '#types/contract/planner';
import type { Suggestion } from '#types/planner/plan';
import { actionMessages } from '#shared/messages/core/actions';
import { nursePickerMessages } from '#shared/messages/planner/nurse-picker';
import { fits, mayBeChosen } from '#lib/planner/choice';
import { fold, matchesSearch } from '#lib/text/search';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { obstaclesText } from '../obstacles-pipe';
import { SuggestionRow } from './suggestion-row';

const ROWS_AT_A_TIME = 8;

export type NurseQuestion = NonNullable<RequestOf<typeof suggestNurses>['body']>;

export interface PickerOptions {
  /** Whose visits these are, shown under the heading. */
  subheading?: string;
  /** Marked as the present choice. */
  chosenId?: string | null;
  /** Not listed, such as the nurse who is being replaced. */
  exceptId?: string | null;
  /** A clash only warns, for a caller that goes on to let the clashing visit be moved. */
  allowClash?: boolean;
  /** Adds what the server cannot know. */
  amend?: (suggestion: Suggestion) => Suggestion;
}

@Component({
  selector: 'app-nurse-picker',
  imports: [Dialog, EmptyState, IonButton, IonList, LoadState, Notice, SearchBox, SuggestionRow],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './nurse-picker.html',
})
export class NursePicker {
  readonly question = input.required<NurseQuestion>();
  readonly options = input<PickerOptions>({});

  readonly dialog = inject<DialogRef<Suggestion>>(DialogRef);
  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(nursePickerMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly query = signal('');
  protected readonly nurses = injectLoader(() => this.ask(this.question()));
  protected readonly best = computed(() => this.nurses.value()?.find(fits));
  protected readonly several = computed(
    () => (this.question().sessions ?? this.question().sessionIds)?.length !== 1,
  );

  protected readonly matching = computed(() =>
    (this.nurses.value() ?? []).filter((nurse) =>
      matchesSearch(fold(nurse.nurseName), this.query()),
    ),
  );
  protected readonly shown = linkedSignal({
    source: this.query,
    computation: () => ({ fitting: ROWS_AT_A_TIME, others: ROWS_AT_A_TIME }),
  });
  protected readonly groups = computed(() => [
    { name: 'fitting' as const, nurses: this.matching().filter(fits) },
    { name: 'others' as const, nurses: this.matching().filter((nurse) => !fits(nurse)) },
  ]);

  protected readonly choose = injectAction(async (listed: Suggestion) => {
    if (fits(listed)) return this.dialog.close(listed);
    // The list does not check the calendar of a nurse outside her districts or skills.
    const [nurse = listed] = await this.ask({ ...this.question(), nurseId: listed.nurseId });
    this.nurses.set(
      (this.nurses.value() ?? []).map((other) => (other.nurseId === nurse.nurseId ? nurse : other)),
    );
    if (fits(nurse) || (this.mayChoose(nurse) && (await this.warn(nurse))))
      this.dialog.close(nurse);
  });

  protected mayChoose(nurse: Suggestion): boolean {
    return mayBeChosen(nurse, this.options().allowClash);
  }

  protected showMore(group: 'fitting' | 'others'): void {
    this.shown.update((shown) => ({ ...shown, [group]: shown[group] * 4 }));
  }

  protected chooseFirst(): void {
    const [first] = this.groups().flatMap((group) => group.nurses);
    if (first && this.mayChoose(first)) void this.choose.run(first);
  }

  private async ask(body: NurseQuestion): Promise<Suggestion[]> {
    const { exceptId, amend } = this.options();
    const { items } = await this.api.call(suggestNurses, { body });
    return items
      .filter((nurse) => nurse.nurseId !== exceptId)
      .map((nurse) => amend?.(nurse) ?? nurse);
  }

  private warn({ nurseName, obstacles }: Suggestion): Promise<boolean> {
    return this.confirm({
      heading: this.t().warning(nurseName),
      text: `${obstaclesText(obstacles, this.language())}.`,
      confirm: this.t().chooseAnyway,
    });
  }
}
