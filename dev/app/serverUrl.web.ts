const { protocol, hostname, port } = window.location;

/** Beside Expo's own server under `npm run dev`. An exported page is served by the dev server. */
export const serverUrl = `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? port}`;
