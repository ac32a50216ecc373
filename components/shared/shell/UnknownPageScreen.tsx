import { Redirect, SplashScreen, usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';

import { EntryPage } from './EntryPage';

export function UnknownPageScreen() {
  const { formatMessage } = useFormatter();
  const router = useRouter();
  const pathname = usePathname();

  // A launch from an unknown link skips the phone layout, which normally hides the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  // The root path belongs to the phone app, which the release web build omits.
  if (pathname === '/') {
    return <Redirect href="/console" />;
  }
  const homePath = pathname.startsWith('/console') ? '/console' : '/';
  return (
    <EntryPage
      title={formatMessage('common.pageNotFound')}
      subtitle={formatMessage('common.linkOutdated')}
    >
      <Button label={formatMessage('common.goToStart')} onPress={() => router.replace(homePath)} />
    </EntryPage>
  );
}
