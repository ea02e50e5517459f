import { Capacitor } from '@capacitor/core';
import { Keyboard } from '@capacitor/keyboard';
import { StatusBar, Style } from '@capacitor/status-bar';

/** Fits the status bar and the keyboard to the app. Neither plugin has a web part. */
export function fitPhoneChrome(): void {
  if (!Capacitor.isNativePlatform()) return;

  const dark = matchMedia('(prefers-color-scheme: dark)');
  const followTheme = (): void =>
    void StatusBar.setStyle({ style: dark.matches ? Style.Dark : Style.Light });
  followTheme();
  dark.addEventListener('change', followTheme);

  // An iPhone's number pads have no key that closes them: this bar has Done.
  if (Capacitor.getPlatform() === 'ios') void Keyboard.setAccessoryBarVisible({ isVisible: true });
  // The page shrinks above the keyboard, which can leave the field behind the footer.
  void Keyboard.addListener('keyboardDidShow', () =>
    document.activeElement?.scrollIntoView({ block: 'nearest' }),
  );
}
