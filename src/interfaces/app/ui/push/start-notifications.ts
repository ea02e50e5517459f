import { inject } from '@angular/core';
import { bannerMessages } from '#shared/messages/push/banner';
import { Reminders } from '#services/device/agenda/reminders';
import { Lifecycle } from '#services/device/platform/lifecycle';
import { DEVICE_NOTIFIER } from '#services/device/platform/notifier/device-notifier';
import { Toasts } from '../overlays/toasts';
import { Navigation } from '../page/navigation';
import { injectMessages } from '../text/messages';

/** A tap opens its screen, and a push that finds the app open refreshes what it shows. */
export function startNotifications(): void {
  const notifier = inject(DEVICE_NOTIFIER);
  const lifecycle = inject(Lifecycle);
  const navigation = inject(Navigation);
  const toasts = inject(Toasts);
  const t = injectMessages(bannerMessages);
  inject(Reminders);

  notifier.taps.subscribe((link) => {
    lifecycle.refreshAll();
    void navigation.forward(link);
  });
  notifier.arrivals.subscribe(({ title, link }) => {
    lifecycle.refreshAll();
    if (title)
      toasts.show(title, { action: { label: t().view, run: () => navigation.forward(link) } });
  });
  notifier.listen();
}
