import { ElementRef, inject, signal, type Signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { filter, fromEvent, type Observable } from 'rxjs';

type PageEvent = 'ionViewWillEnter' | 'ionViewDidEnter' | 'ionViewDidLeave';

/** Ionic's events for the page that holds the calling component, however deep it stands. */
export function injectPageEvent(name: PageEvent): Observable<Event> {
  const host = inject<ElementRef<HTMLElement>>(ElementRef, { optional: true })?.nativeElement;
  // They do not bubble, but can be caught on their way down.
  return fromEvent(document, name, { capture: true }).pipe(
    filter(({ target }) => target instanceof Node && target.contains(host ?? null)),
    takeUntilDestroyed(),
  );
}

/** False while another page covers this one, which lives on underneath. */
export function injectPageShown(onReturn?: () => void): Signal<boolean> {
  const shown = signal(true);
  injectPageEvent('ionViewDidLeave').subscribe(() => shown.set(false));
  injectPageEvent('ionViewWillEnter').subscribe(() => {
    if (untracked(shown)) return;
    shown.set(true);
    onReturn?.();
  });
  return shown.asReadonly();
}
