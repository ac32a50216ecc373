/** The default environment of the Expo CLI in development. */
export function buildExpoEnvironment({ isLanMode }: { isLanMode: boolean }) {
  return {
    // Expo Go on an iPhone opens only the project of a signed-in CLI, which an offline one is not.
    EXPO_OFFLINE: isLanMode ? '0' : '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  };
}
