import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ProviderFlows } from './device';
import { applePageFlow, googlePageFlow } from './providerPages';

const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const appleServicesId = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;

// A provider's window ends by loading this app, which hands the answer to the page that opened it.
maybeCompleteAuthSession();

// Over plain HTTP a browser has no hashing, and neither provider would answer.
const canSignIn = window.isSecureContext;

export const providerFlows: ProviderFlows = {
  google: canSignIn && googleClientId ? googlePageFlow(googleClientId) : undefined,
  apple: canSignIn && appleServicesId ? applePageFlow(appleServicesId, 'web') : undefined,
};
