import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Application } from '#types/applications/application';
import { hiringMessages } from '#shared/messages/applications/terms';
import { ageOn } from '#lib/applications/requirements';
import { Clock } from '#services/device/core/clock';
import { DayPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';
import { AmountPipe, PhonePipe } from '../text/number-pipes';
import { DistrictPipe, ServicePipe } from '../text/term-pipes';

@Component({
  selector: 'app-application-answers',
  imports: [AmountPipe, DayPipe, DistrictPipe, PhonePipe, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let answers = application();
    <dl class="facts">
      <div>
        <dt>{{ t().fullName }}</dt>
        <dd class="typed">{{ answers.fullName }}</dd>
      </div>
      <div>
        <dt>{{ t().dob }}</dt>
        <dd>{{ answers.dob | day: 'date' }} · {{ t().age(age()) }}</dd>
      </div>
      <div>
        <dt>{{ t().phone }}</dt>
        <dd>{{ answers.phone | phone }}</dd>
      </div>
      <div>
        <dt>{{ t().district }}</dt>
        <dd>{{ answers.district | district }}</dd>
      </div>
      <div>
        <dt>{{ t().qualification }}</dt>
        <dd>{{ t().qualifications[answers.qualification] }}</dd>
      </div>
      <div>
        <dt>{{ t().experienceShort }}</dt>
        <dd>{{ t().years(answers.experienceYears | amount) }}</dd>
      </div>
      <div class="whole">
        <dt>{{ t().skills }}</dt>
        <dd>{{ answers.skills | service }}</dd>
      </div>
      @if (answers.statement) {
        <div class="whole">
          <dt>{{ t().statement }}</dt>
          <dd class="typed">{{ answers.statement }}</dd>
        </div>
      }
    </dl>
  `,
  styles: `
    dl {
      --min: 9rem;
    }
    .whole {
      grid-column: 1 / -1;
    }
  `,
})
export class ApplicationAnswers {
  readonly application = input.required<Application>();

  private readonly today = inject(Clock).today;
  protected readonly t = injectMessages(hiringMessages);
  protected readonly age = computed(() => ageOn(this.today(), this.application().dob));
}
