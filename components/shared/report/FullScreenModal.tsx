import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { BRAND, MIN_TOUCH_SIZE } from '@/constants/theme';

interface FullScreenModalProps {
  title: string;
  subtitle?: string;
  /** Buttons opposite the title. */
  actions: ReactNode;
  /** Called for Escape and Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The frame of the camera, the photo viewer and the signature pad. Visible while mounted. */
export function FullScreenModal({
  title,
  subtitle,
  actions,
  onRequestClose,
  children,
}: FullScreenModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {/* A modal is a separate native window, with insets of its own. */}
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <Row style={styles.header}>
            <Column fill>
              <AppText variant="heading" color="onBrand" headingLevel={2} numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="label" color="onBrandMuted" aria-live="polite" numberOfLines={3}>
                  {subtitle}
                </AppText>
              )}
            </Column>
            {actions}
          </Row>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 12, padding: 16, backgroundColor: BRAND.drawer },
  header: { minHeight: MIN_TOUCH_SIZE },
});
