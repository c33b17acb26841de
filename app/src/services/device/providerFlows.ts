import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { ProviderSignIn } from '@tikir/core/contract/accounts';
import * as Apple from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { ProviderFlows } from './device';
import { applePageFlow } from './providerPages';

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const appleServicesId = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;

async function signInWithGoogle(): Promise<ProviderSignIn | null> {
  GoogleSignin.configure({ webClientId: webClientId || undefined, iosClientId });
  await GoogleSignin.hasPlayServices();
  // Or the next person on a shared phone would be let in as the last one, unasked.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  return data?.idToken ? { identityToken: data.idToken } : null;
}

async function signInWithApple(): Promise<ProviderSignIn | null> {
  const nonce = randomUUID();
  const requestedScopes = [Apple.AppleAuthenticationScope.FULL_NAME];
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      nonce,
      requestedScopes,
    });
    const name = fullName && Apple.formatFullName(fullName);
    return identityToken ? { identityToken, authorizationCode, nonce, name } : null;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function iosFlows(): ProviderFlows {
  return { google: iosClientId ? signInWithGoogle : undefined, apple: signInWithApple };
}

function androidFlows(): ProviderFlows {
  return {
    google: webClientId ? signInWithGoogle : undefined,
    apple: appleServicesId ? applePageFlow(appleServicesId, 'android') : undefined,
  };
}

export const providerFlows: ProviderFlows = Platform.OS === 'ios' ? iosFlows() : androidFlows();
