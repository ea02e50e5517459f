import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Pricing } from '#types/billing/price';
import { previewMessages } from '#shared/messages/booking/preview';
import { actionMessages } from '#shared/messages/core/actions';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { describeQuote } from '#lib/billing/typed-pricing';
import { ApiFailure } from '#services/device/api/api-failure';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import type { Submission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { ChangePreview } from './preview';

/** Sends a change once its preview is on screen. While visits clash, it leads to the first of them. */
@Component({
  selector: 'app-preview-submit',
  imports: [Icon, IonButton, Notice, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @if (failure(); as text) {
      <app-notice tone="red">
        {{ text }}
        <ion-button action (click)="preview().loader.reload()">
          {{ actions().retry }}
        </ion-button>
      </app-notice>
    }
    @let clashing = toResolve();
    @if (clashing[0]; as first) {
      <ion-button class="tone-red" (click)="preview().editing.set(first.key)">
        <ion-icon slot="start" name="warning" />
        {{ preview().anyBlocked() ? t().blocked(clashing.length) : t().resolve(clashing.length) }}
      </ion-button>
    } @else if (preview().warnings()[0]; as warnings) {
      <!-- The preview may be scrolled out of sight, and nobody should confirm a warning unseen. -->
      <p class="small toned tone-amber">
        <ion-icon name="alert" /> {{ t().warnings(preview().warnings().length) }}: {{ warnings[0] }}
      </p>
    }
    @if (quote(); as text) {
      <p class="strong numeric" aria-live="polite">{{ text }}</p>
    }
    <app-submit
      [hidden]="clashing.length > 0 || !!failure()"
      [submission]="submission()"
      [danger]="danger()"
      [disabled]="blocked() || !preview().checked() || clashing.length > 0"
    >
      <ng-content />
    </app-submit>
  `,
  styles: ':host > ion-button { min-height: var(--main-target); }',
})
export class PreviewSubmit {
  readonly preview = input.required<ChangePreview>();
  readonly submission = input.required<Submission>();
  readonly danger = input(false);
  readonly blocked = input(false);
  /** The discount and the deposit that go with it. */
  readonly pricing = input<Pricing>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(previewMessages);
  protected readonly actions = injectMessages(actionMessages);
  /** After a lost reply the visits may be saved, and so clash with themselves: Retry settles it. */
  protected readonly toResolve = computed(() =>
    this.submission().canRetry() ? [] : this.preview().clashing(),
  );
  protected readonly quote = computed(() =>
    describeQuote(this.preview().quote(), this.language(), this.pricing()),
  );
  protected readonly failure = computed(() => {
    const failure = this.preview().loader.failure();
    if (!failure) return undefined;
    const code = failure instanceof ApiFailure ? failure.problem?.errors?.[0]?.code : undefined;
    return code ? fieldErrorMessages[this.language()][code] : failureText(failure, this.language());
  });
}
