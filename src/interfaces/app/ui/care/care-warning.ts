import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type TemplateRef,
} from '@angular/core';
import type { Finding } from '#types/care/alert';
import { alertMessages } from '#shared/messages/care/alerts';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { isWorthACall, levelOf } from '#lib/care/alerts';
import { describeFinding, urgentFirst } from '#lib/care/describe';
import type { BabyNames } from '#lib/care/subjects';
import { Account } from '#services/device/accounts/account';
import { CompanyStore } from '#services/device/company/company-store';
import { CallButton } from '../parts/call-button';
import { Notice } from '../parts/notice';
import { injectLanguage, injectMessages } from '../text/messages';

/** Findings in words. Those worth a call give a nurse the office's number, and urgent ones the ambulance's. */
@Component({
  selector: 'app-care-warning',
  imports: [CallButton, NgTemplateOutlet, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (lines().length > 0) {
      <app-notice [tone]="urgent() ? 'red' : 'amber'">
        @for (line of lines(); track $index) {
          <p class="strong finding">{{ line }}</p>
        }
        @if (isNurse()) {
          <p>{{ advice() }}</p>
        }
        @if (worthACall() && status()) {
          <p class="status">{{ status() }}</p>
        }
        @if (worthACall() && isNurse()) {
          <div action class="calls">
            @if (urgent() && tellOffice(); as tellOffice) {
              <div class="tell"><ng-container [ngTemplateOutlet]="tellOffice" /></div>
            }
            <app-call-button
              [phone]="officePhone()"
              [look]="tellOffice() && urgent() ? 'tinted' : 'primary'"
              >{{ alertWords().callCoordinator }}</app-call-button
            >
            @if (urgent()) {
              <app-call-button phone="115">{{ t().callAmbulance }}</app-call-button>
            }
          </div>
        }
      </app-notice>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .finding {
      font-size: 1.0625rem;
    }
    .status {
      margin-top: 4px;
      font-weight: 600;
    }
    .calls {
      display: flex;
      flex-wrap: wrap;
      gap: 8px;
    }
    .calls > * {
      flex: 1 1 auto;
    }
    .calls > .tell {
      flex-basis: 100%;
    }
    .calls ::ng-deep ion-button {
      --padding-start: 8px;
      --padding-end: 8px;
    }
  `,
})
export class CareWarning {
  readonly findings = input.required<readonly Finding[]>();
  readonly babyNames = input.required<BabyNames>();
  /** Whether the office knows yet. */
  readonly status = input<string>();
  readonly tellOffice = input<TemplateRef<unknown>>();

  private readonly account = inject(Account);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(outcomeMessages);
  protected readonly alertWords = injectMessages(alertMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly isNurse = computed(() => this.account.me()?.role === 'nurse');
  protected readonly urgent = computed(() => levelOf(this.findings()) === 'urgent');
  protected readonly worthACall = computed(() => isWorthACall(this.findings()));
  protected readonly advice = computed(() => {
    if (this.urgent()) return this.t().contactCoordinator;
    return this.worthACall() ? this.t().askCoordinator : this.t().keepWatching;
  });
  protected readonly lines = computed(() =>
    urgentFirst(this.findings()).map((finding) =>
      describeFinding(finding, this.babyNames(), this.language()),
    ),
  );
}
