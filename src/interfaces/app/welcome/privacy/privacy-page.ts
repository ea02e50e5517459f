import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { deletionMessages } from '#shared/messages/privacy/deletion';
import { privacyMessages } from '#shared/messages/privacy/notice';
import { CompanyStore } from '#services/device/company/company-store';
import { LanguageSwitch } from '#interfaces/app/ui/accounts/language-switch';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-privacy-page',
  imports: [
    CallButton,
    IonButton,
    IonCard,
    IonRouterLink,
    LanguageSwitch,
    LoadState,
    Page,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/" [heading]="t().title">
      <app-language-switch />
      @for (section of sections(); track $index) {
        <ion-card class="stack tight">
          <h2>{{ section.heading }}</h2>
          @for (point of section.points; track $index) {
            <p>{{ point }}</p>
          }
        </ion-card>
      } @empty {
        <app-load-state [loader]="refreshed" />
      }
      <div class="columns">
        @if (store.officePhone(); as phone) {
          <app-call-button [phone]="phone">
            {{ t().callOffice }}
          </app-call-button>
        }
        <ion-button fill="outline" routerLink="/delete-account">
          {{ deletion().title }}
        </ion-button>
      </div>
    </app-page>
  `,
})
export class PrivacyPage {
  protected readonly store = inject(CompanyStore);
  protected readonly t = injectMessages(privacyMessages);
  protected readonly deletion = injectMessages(deletionMessages);
  protected readonly refreshed = injectLoader(() => this.store.refresh());
  protected readonly sections = computed(() => {
    const company = this.store.company();
    if (!company) return [];
    const { name, rejectedApplicationDays, backupDays, checkLocation } = company;
    return this.t().sections({
      company: name,
      rejectedDays: rejectedApplicationDays,
      backupDays,
      checkLocation,
    });
  });
}
