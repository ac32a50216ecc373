import { Redirect, usePathname, useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';

import { EntryPage } from './EntryPage';

export function NotFoundScreen() {
  const router = useRouter();
  const pathname = usePathname();

  // The root path belongs to the phone app, which the release web build omits.
  if (pathname === '/') {
    return <Redirect href="/console" />;
  }
  const homePath = pathname.startsWith('/console') ? '/console' : '/';
  return (
    <EntryPage title="Page not found" subtitle="The link may be out of date.">
      <Button label="Go to the start page" onPress={() => router.replace(homePath)} />
    </EntryPage>
  );
}
