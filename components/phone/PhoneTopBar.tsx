import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { TopBar } from '@/components/shared/shell/TopBar';
import { TopBarButton } from '@/components/shared/shell/TopBarButton';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAlerts } from '@/hooks/phone/alerts';

import { PhoneDrawer } from './PhoneDrawer';

export function PhoneTopBar({ title, back }: { title: string; back: boolean }) {
  const { formatMessage } = useFormatter();
  const router = useRouter();
  const { unreadCount } = useAlerts();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  // Alerts and Settings have the menu button, unless they cover a screen that has Back.
  const { nested } = useLocalSearchParams<{ nested?: string }>();
  const hasBackButton = back || nested !== undefined;
  const params = hasBackButton ? { nested: 'true' } : {};
  const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

  return (
    <>
      <TopBar
        title={title}
        leading={
          hasBackButton ? (
            <TopBarButton icon="arrow-left" label={formatMessage('common.back')} onPress={goBack} />
          ) : (
            <TopBarButton
              icon="menu"
              label={formatMessage('common.menu')}
              onPress={() => setIsDrawerOpen(true)}
            />
          )
        }
        actions={
          <TopBarButton
            icon="bell"
            label={
              unreadCount > 0
                ? formatMessage('alert.bellUnread', { count: unreadCount })
                : formatMessage('alert.title')
            }
            badgeCount={unreadCount}
            onPress={() => router.navigate({ pathname: '/alerts', params })}
          />
        }
        onAvatarPress={() => router.navigate({ pathname: '/settings', params })}
      />
      {isDrawerOpen && <PhoneDrawer onClose={() => setIsDrawerOpen(false)} />}
    </>
  );
}
