/** What a link may fill in on the sign-in screen. Never the password: addresses get logged. */
export type SignInParams = { for?: 'clients'; username?: string; code?: string };

/** To follow the server's address for a browser, or `tikir://` for the app. */
export function signInPath(params: SignInParams): string {
  return `app/sign-in?${new URLSearchParams(params)}`;
}
