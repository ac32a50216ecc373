import Head from 'expo-router/head';
import { Platform } from 'react-native';

/** Sets the title of the browser tab. */
export function PageTitle({ title }: { title: string }) {
  // On iOS, Head publishes the screen to Handoff and throws without an `origin` in the app config.
  if (Platform.OS !== 'web') {
    return null;
  }
  return (
    <Head>
      <title>{`${title} · Crewdocket`}</title>
    </Head>
  );
}
