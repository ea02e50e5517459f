import { effect, inject } from '@angular/core';
import { ToastController } from '@ionic/angular/toast-controller';
import { icons } from '../parts/icons';
import { type Toast, Toasts } from './toasts';

/** Keeps the current toast on screen. It starts after the first screen, which need not wait for it. */
export function showToasts(): void {
  const controller = inject(ToastController);
  const toasts = inject(Toasts);

  async function present({ text, failed, action }: Toast): Promise<HTMLIonToastElement> {
    const toast = await controller.create({
      message: text,
      icon: failed ? icons.alert : icons['check-circle'],
      cssClass: failed ? 'failed' : undefined,
      buttons: action ? [{ text: action.label, handler: () => void action.run() }] : [],
    });
    // Ionic gives Escape and Android's Back to the last overlay with an index. A toast would keep
    // them from the sheet beneath it.
    toast.overlayIndex = 0;
    await toast.present();
    return toast;
  }

  effect((onCleanup) => {
    const toast = toasts.current();
    if (!toast) return;
    const shown = present(toast);
    onCleanup(() => void shown.then((element) => element.dismiss()));
  });
}
