import { inject } from '@angular/core';
import type { Alert } from '#types/care/alert';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import type { AlertCase } from './acknowledge-dialog';

/** Asks for the note and acknowledges. It gives the alert as it now is, or nothing if dismissed. */
export function injectAcknowledge(): (item: AlertCase) => Promise<Alert | undefined> {
  const dialogs = inject(Dialogs);
  return async (item) => {
    const { AcknowledgeDialog } = await import('./acknowledge-dialog');
    return dialogs.open(AcknowledgeDialog, { item });
  };
}
