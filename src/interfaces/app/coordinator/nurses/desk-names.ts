import { computed, inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { filter } from 'rxjs';
import { listNamesakes } from '#types/contract/nurses';
import type { Namesake } from '#types/nurses/namesake';
import { type NurseNames, nurseNames } from '#lib/nurses/namesakes';
import { MINUTE } from '#lib/time/vietnam-time';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { poll, quietly } from '#services/device/core/polling';

/** Every nurse's name at the desk comes from here, so that two called Mai never look like one. */
@Injectable({ providedIn: 'root' })
export class DeskNames implements NurseNames {
  private readonly api = inject(Api);
  private readonly me = inject(Account).me;
  private readonly namesakes = signal<Namesake[]>([]);
  private readonly names = computed(() => nurseNames(this.namesakes()));

  constructor() {
    void quietly(this.refresh());
    poll(() => this.refresh(), { everyMs: MINUTE });
    // A nurse may have been added or renamed on the screen that was left.
    inject(Router)
      .events.pipe(
        filter((event) => event instanceof NavigationEnd),
        takeUntilDestroyed(),
      )
      .subscribe(() => void quietly(this.refresh()));
  }

  short(id: string | null, fullName: string): string {
    return this.names().short(id, fullName);
  }

  full(id: string | null, fullName: string): string {
    return this.names().full(id, fullName);
  }

  private async refresh(): Promise<void> {
    const isAtDesk = this.me()?.role === 'coordinator';
    this.namesakes.set(isAtDesk ? (await this.api.call(listNamesakes)).items : []);
  }
}
