import { computed, inject, type Signal } from '@angular/core';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Attention } from '#services/device/attention/attention';
import { BillingStore } from '#services/device/billing/billing-store';
import { PayInUse } from '#services/device/pay/pay-in-use';
import type { Tab } from '#interfaces/app/ui/page/tabs';
import { injectMessages } from '#interfaces/app/ui/text/messages';

export interface Places {
  /** A phone's tabs. */
  tabs: Tab[];
  /** What a phone reaches through More. */
  more: Tab[];
  /** A laptop's side menu: all of them. */
  menu: Tab[];
}

/** Screens that have no place of their own in the menu. */
const parents: Record<string, string> = {
  'held-reports': 'today',
  enquiries: 'today',
  outreach: 'today',
  urgent: 'today',
  sessions: 'calendar',
  planner: 'planner/fill',
  statement: 'balances',
  imports: 'settings',
  closures: 'settings',
  holidays: 'settings',
};

/** The menu's place for an address. */
export function placeOf(path: string): string {
  const area = path.split('/')[2] ?? '';
  return `/coordinator/${parents[area] ?? area}`;
}

export function injectPlaces(): Signal<Places> {
  const words = injectMessages(navigationMessages);
  const attention = inject(Attention).value;
  const isPaying = inject(PayInUse).value;
  const billing = inject(BillingStore);
  return computed(() => {
    const t = words();
    const daily: Tab[] = [
      { path: '/coordinator/today', label: t.today, icon: 'today', count: attention()?.total },
      { path: '/coordinator/calendar', label: t.calendar, icon: 'calendar' },
      { path: '/coordinator/customers', label: t.customers, icon: 'people' },
    ];
    const applications: Tab = {
      path: '/coordinator/applications',
      label: t.applications,
      icon: 'document',
    };
    const pay: Tab = { path: '/coordinator/pay', label: t.pay, icon: 'wallet' };
    const more: Tab[] = [
      { path: '/coordinator/nurses', label: t.nurses, icon: 'medkit' },
      { path: '/coordinator/planner/fill', label: t.planner, icon: 'sparkles' },
      ...(billing.inUse()
        ? [{ path: '/coordinator/balances', label: t.balances, icon: 'wallet' } as const]
        : []),
      { path: '/coordinator/reports', label: t.reports, icon: 'chart' },
      ...(isPaying() ? [pay] : []),
      { path: '/coordinator/settings', label: t.settings, icon: 'settings' },
    ];
    return {
      tabs: [
        ...daily,
        { ...applications, label: t.applicationsTab },
        { path: '/coordinator/more', label: t.more, icon: 'more' },
      ],
      more,
      menu: [...daily, applications, ...more],
    };
  });
}
