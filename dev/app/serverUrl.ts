import Constants from 'expo-constants';

const host = Constants.expoConfig?.hostUri?.split(':')[0];

/** The dev server runs on the computer from which the phone loaded the app. */
export const serverUrl = `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
