import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  viewChild,
} from '@angular/core';
import type { Language } from '#types/accounts/account';
import { familyTextMessages, outreachMessages } from '#shared/messages/outreach/outreach';
import { type BabyWeights, describeWeights } from '#lib/outreach/summary';
import { CompanyStore } from '#services/device/company/company-store';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { paintWeights } from './paint-weights';

/** Each baby's weights as one picture, to save or share. */
@Component({
  selector: 'app-weights-picture',
  imports: [DownloadButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <canvas #canvas role="img" [attr.aria-label]="description()"></canvas>
    <app-download-button [file]="file">{{ t().savePicture }}</app-download-button>
  `,
  styles: 'canvas { width: 100%; border: 1px solid var(--line); border-radius: var(--radius); }',
})
export class WeightsPicture {
  readonly babies = input.required<BabyWeights[]>();
  /** The family's. */
  readonly language = input.required<Language>();

  private readonly canvas = viewChild.required<ElementRef<HTMLCanvasElement>>('canvas');
  private readonly company = inject(CompanyStore).company;
  protected readonly t = injectMessages(outreachMessages);
  protected readonly description = computed(() =>
    this.babies()
      .map((baby) => `${baby.name}: ${describeWeights(baby, this.language())}`)
      .join('; '),
  );
  protected readonly file = async (): Promise<File> => {
    const { nativeElement } = this.canvas();
    const picture = await new Promise<Blob | null>((resolve) => nativeElement.toBlob(resolve));
    if (!picture) throw new Error('The picture could not be encoded');
    return new File([picture], 'can-nang.png', { type: picture.type });
  };

  constructor() {
    afterRenderEffect(() => {
      const language = this.language();
      const heading = [this.company()?.name, familyTextMessages[language].weights];
      paintWeights(this.canvas().nativeElement, this.babies(), {
        heading: heading.filter(Boolean).join(' · '),
        language,
      });
    });
  }
}
