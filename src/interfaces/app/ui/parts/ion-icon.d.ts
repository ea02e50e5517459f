/** Ionic ships its own build of the icon without types. */
declare module '@ionic/core/components/ion-icon.js' {
  export function defineCustomElement(): void;
}
