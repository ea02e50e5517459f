import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonProgressBar } from '@ionic/angular/ion-progress-bar';
import { ImportKind, importKinds } from '#types/imports/import';
import { actionMessages } from '#shared/messages/core/actions';
import { importMessages } from '#shared/messages/imports/imports';
import { isRefusal } from '#services/device/api/api-failure';
import { ImportRun } from '#services/device/imports/import-run';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { CodeList } from './code-list';
import { ImportPreview } from './import-preview';
import { SourcePicker } from './source-picker';
import { uploadFailureText } from './upload-failure';

@Component({
  selector: 'app-import-page',
  imports: [
    AmountPipe,
    CodeList,
    Disc,
    ImportPreview,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    IonProgressBar,
    Notice,
    Page,
    Segment,
    SourcePicker,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './import-page.html',
  styles: 'ion-label { overflow-wrap: anywhere; }',
})
export class ImportPage {
  /** From the address: `?kind=nurses`. */
  readonly kind = input<string>();

  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  protected readonly navigation = inject(Navigation);
  protected readonly run = inject(ImportRun);
  protected readonly t = injectMessages(importMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly kinds = computed(() => choicesOf(importKinds, this.t().kinds));
  protected readonly chosenKind = linkedSignal(
    () => ImportKind.safeParse(this.kind()).data ?? 'customers',
  );
  protected readonly isRefusal = isRefusal;
  /** Several rows may be one customer, and only the preview knows how many there are. */
  protected readonly finishedCount = computed(() => {
    const [preview, rows] = [this.run.job()?.preview, this.run.imported()];
    return preview && rows === preview.created ? preview.people : rows;
  });

  /** The footer's button changes under a double click, whose second half is not meant for the new one. */
  protected isFirst(click: MouseEvent): boolean {
    return click.detail < 2;
  }

  protected explain(failure: unknown): string {
    return uploadFailureText(failure, this.language());
  }

  protected async startOver(kind: ImportKind): Promise<void> {
    const question = {
      heading: this.t().dropCodes,
      text: this.t().dropCodesText,
      confirm: this.actions().close,
    };
    if (this.run.job()?.codes.length && !(await this.confirm(question))) return;
    this.run.close();
    this.chosenKind.set(kind);
  }
}
