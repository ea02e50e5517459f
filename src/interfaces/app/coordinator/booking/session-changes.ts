import { inject, Injectable } from '@angular/core';
import type { ChangeScope } from '#lib/booking/scope';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import type { BookingRequest } from './dialogs/booking-dialog';
import type { ChangeRequest } from './dialogs/change-dialog';

type Prefill = Pick<ChangeRequest, 'startAt' | 'nurseId' | 'scope'>;

/** Opens the dialog for each change to a family's visits. True if something was changed. */
@Injectable({ providedIn: 'root' })
export class SessionChanges {
  private readonly dialogs = inject(Dialogs);

  /** A drag gives the new `startAt`, the new `nurseId` (null for nobody) or both. */
  move(sessionId: string, prefill: Prefill = {}): Promise<boolean> {
    return this.change({ kind: 'move', sessionId, ...prefill });
  }

  reassign(sessionId: string, scope?: ChangeScope): Promise<boolean> {
    return this.change({ kind: 'reassign', sessionId, scope });
  }

  offerAgain(sessionId: string, scope?: ChangeScope): Promise<boolean> {
    return this.change({ kind: 'offer', sessionId, scope, nurseId: null });
  }

  cancel(sessionId: string, scope?: ChangeScope): Promise<boolean> {
    return this.change({ kind: 'cancel', sessionId, scope });
  }

  book(customerId: string): Promise<boolean> {
    return this.add({ kind: 'book', customerId });
  }

  /** Adds visits like this one to its package. */
  extend(sessionId: string): Promise<boolean> {
    return this.add({ kind: 'extend', sessionId });
  }

  makeUp(sessionId: string): Promise<boolean> {
    return this.add({ kind: 'makeUp', sessionId });
  }

  /** Takes an expected baby's birth, and moves the packages that waited for it. */
  async recordBirth(customerId: string): Promise<boolean> {
    const { BirthDialog } = await import('../outreach/birth-dialog');
    return (await this.dialogs.open(BirthDialog, { customerId })) ?? false;
  }

  async waive(sessionId: string): Promise<boolean> {
    const { WaiverDialog } = await import('./dialogs/waiver-dialog');
    return (await this.dialogs.open(WaiverDialog, { sessionId })) ?? false;
  }

  async record(sessionId: string): Promise<boolean> {
    const { RecordDialog } = await import('./dialogs/record-dialog');
    return (await this.dialogs.open(RecordDialog, { sessionId })) ?? false;
  }

  private async change(request: ChangeRequest): Promise<boolean> {
    const { ChangeDialog } = await import('./dialogs/change-dialog');
    return (await this.dialogs.open(ChangeDialog, { request })) ?? false;
  }

  private async add(request: BookingRequest): Promise<boolean> {
    const { BookingDialog } = await import('./dialogs/booking-dialog');
    return (await this.dialogs.open(BookingDialog, { request })) ?? false;
  }
}
