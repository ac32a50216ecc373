import Constants from 'expo-constants';

/** The `API_URL` setting that the app was built with. */
export function getServerUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('The app config has no extra.apiUrl: set API_URL when building the app');
  }
  return apiUrl;
}
