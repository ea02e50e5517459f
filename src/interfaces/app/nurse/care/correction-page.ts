import { ChangeDetectionStrategy, Component } from '@angular/core';
import { injectCorrection } from '#interfaces/app/ui/care/form/correction';
import { CorrectionFields } from '#interfaces/app/ui/care/form/correction-fields';
import { Page } from '#interfaces/app/ui/page/page';
import { Form } from '#interfaces/app/ui/saving/form';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { SessionScreen } from '../sessions/session-screen';
import { FormClosed } from './form-closed';

@Component({
  selector: 'app-correction-page',
  imports: [CorrectionFields, Form, FormClosed, Page, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="words().correct" [subheading]="caption()" [back]="address()">
      @if (open()) {
        <form [appForm]="correction.saving">
          <app-correction-fields [correction]="correction" [customer]="customer()" />
        </form>
      } @else {
        <app-form-closed [found]="found" />
      }
      @if (open()) {
        <app-submit footer [submission]="correction.saving">{{
          words().saveCorrection
        }}</app-submit>
      }
    </app-page>
  `,
})
export class CorrectionPage extends SessionScreen {
  protected readonly open = this.sessionForForm(() => this.mayCorrect());
  protected readonly correction = injectCorrection(this.open, async () => {
    await this.agenda.refresh();
    await this.navigation.back(this.address());
  });
}
