import type { ReactNode } from 'react';
import type { SignInParams } from '../../links/signInLink';

/** Only a browser needs to hand a sign-in link over to the app. */
export function OpenInAppButton(_props: { params: SignInParams }): ReactNode {
  return null;
}
