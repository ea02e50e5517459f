import { inject, Injectable, signal, untracked } from '@angular/core';
import { Subject } from 'rxjs';
import { Network } from '../platform/network';

/** Whether the server can be reached, judged by the last request and by the device's link. */
@Injectable({ providedIn: 'root' })
export class Connectivity {
  private readonly reachable = signal(true);
  private readonly reconnects = new Subject<void>();

  readonly online = this.reachable.asReadonly();
  readonly reconnected = this.reconnects.asObservable();

  constructor() {
    inject(Network).watch((connected) => this.report(connected));
  }

  report(online: boolean): void {
    if (online === untracked(this.reachable)) return;
    this.reachable.set(online);
    if (online) this.reconnects.next();
  }
}
