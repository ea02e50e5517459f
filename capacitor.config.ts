import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'vn.nursescheduling.app',
  appName: 'Lịch điều dưỡng',
  webDir: 'dist/phone',
  experimental: {
    // Without the link, Swift Package Manager confuses this plugin with another named "messaging".
    ios: { spm: { packageOptions: { '@capacitor-firebase/messaging': { symlink: true } } } },
  },
};

export default config;
