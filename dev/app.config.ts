import type { ExpoConfig } from 'expo/config';
import release from '../app/app.json';

// The app's paths start from its own folder.
const app: ExpoConfig = JSON.parse(JSON.stringify(release.expo).replaceAll('"./', '"../app/'));

/** The app's own plugins and permissions, under ids that let both be installed on one phone. */
export default {
  ...app,
  name: 'Tıkır (dev)',
  slug: 'tikir-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...app.ios, bundleIdentifier: `${release.expo.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${release.expo.android.package}.dev` },
} satisfies ExpoConfig;
