import { HttpClient } from '@angular/common/http';
import { inject, Injectable, untracked } from '@angular/core';
import { Identity } from '../accounts/identity';
import { Clock } from '../core/clock';
import { Connectivity } from '../core/connectivity';
import { ApiClient } from './api-client';

/** Set at build time. The phone apps need it; the web app talks to the server that served it. */
declare const SERVER_URL: string;

/** The API client, speaking for whoever is signed in. */
@Injectable({ providedIn: 'root' })
export class Api extends ApiClient {
  constructor() {
    const identity = inject(Identity);
    const clock = inject(Clock);
    const connectivity = inject(Connectivity);
    super({
      http: inject(HttpClient),
      serverUrl: SERVER_URL || location.origin,
      token: () => untracked(identity.token),
      onAnswer(serverTime) {
        connectivity.report(true);
        if (serverTime) clock.correct(serverTime);
      },
      onFailure(failure, token) {
        if (failure.kind === 'offline') connectivity.report(false);
        if (failure.problem && token === untracked(identity.token))
          identity.noteRefusal(failure.problem);
      },
    });
  }
}
