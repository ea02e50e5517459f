/// <reference types="@capacitor-firebase/messaging" />
/// <reference types="@capacitor/keyboard" />
/// <reference types="@capacitor/local-notifications" />
import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'vn.nursescheduling.app',
  appName: 'Lịch điều dưỡng',
  webDir: 'dist/phone/browser',
  // Even a debug build would otherwise log each plugin call, with the token and the agenda in it.
  loggingBehavior: 'none',
  ios: { allowsLinkPreview: false },
  plugins: {
    // While the app is open, it shows a push's text itself.
    FirebaseMessaging: { presentationOptions: ['sound'] },
    Keyboard: { autoBackdropColor: 'dom' },
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#0B6B66' },
    StatusBar: { backgroundColor: '#00000000' },
    SystemBars: { initialViewportFitValueHint: 'cover' },
  },
  experimental: {
    // Without the link, Swift Package Manager confuses this plugin with another named "messaging".
    ios: { spm: { packageOptions: { '@capacitor-firebase/messaging': { symlink: true } } } },
  },
};

export default config;
