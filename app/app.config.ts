import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json the one plugin that depends on a setting. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return config;

  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    ],
  };
}
