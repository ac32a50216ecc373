import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Layout';

import { AlertBanner } from './AlertBanner';
import { ConnectionBanner } from './ConnectionBanner';
import { ClockBar } from './hours/ClockBar';
import { NoticeBanner } from './NoticeBanner';
import { PhoneTopBar } from './PhoneTopBar';
import { UnsavedDraftBanner } from './report/UnsavedDraftBanner';
import { SyncProblemBanner } from './SyncProblemBanner';

interface PhonePageProps {
  title: string;
  /** Shows the back button in place of the menu button. */
  back?: boolean;
  /** With false, `children` fill the page and scroll themselves. */
  scroll?: boolean;
  /** The buttons of the action bar. */
  footer?: ReactNode;
  /** Replaces the time of the last sync in the Offline banner. */
  offlineMessage?: string;
  children: ReactNode;
}

/** The frame of every screen in the signed-in phone app. */
export function PhonePage({
  title,
  back = false,
  scroll = true,
  footer,
  offlineMessage,
  children,
}: PhonePageProps) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();

  return (
    // The keyboard covers the bottom inset, so the offset subtracts it from the padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <PhoneTopBar title={title} back={back} />
      <Column fill role="main" style={{ paddingLeft: left, paddingRight: right }}>
        <ClockBar />
        <ConnectionBanner offlineMessage={offlineMessage} />
        <SyncProblemBanner fullWidth />
        <UnsavedDraftBanner />
        <NoticeBanner />
        <AlertBanner />
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          <Column fill>{children}</Column>
        )}
        <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottom }]}>
          {Boolean(footer) && (
            <Row align="stretch" style={styles.actions}>
              {footer}
            </Row>
          )}
        </View>
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1, gap: 12, padding: 16 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  actions: { paddingHorizontal: 16, paddingVertical: 12 },
}));
