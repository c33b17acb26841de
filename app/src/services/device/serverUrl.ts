/** A phone build is told its server when it is built. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');
