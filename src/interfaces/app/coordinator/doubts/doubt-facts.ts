import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Session } from '#types/sessions/session';
import { doubtMessages } from '#shared/messages/doubts/doubts';
import { describeEvidence } from '#lib/doubts/describe';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** A session's doubts, and what they rest on. */
@Component({
  selector: 'app-doubt-facts',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight' },
  template: `
    <div class="cluster tight">
      @for (doubt of session().doubts; track doubt) {
        <app-badge tone="amber">{{ t().names[doubt] }}</app-badge>
      }
    </div>
    @for (line of evidence(); track $index) {
      <p class="small muted numeric">{{ line }}</p>
    }
  `,
})
export class DoubtFacts {
  readonly session = input.required<Session>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(doubtMessages);
  protected readonly evidence = computed(() => describeEvidence(this.session(), this.language()));
}
