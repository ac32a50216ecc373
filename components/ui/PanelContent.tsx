import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormatter } from '@/contexts/FormatterContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export interface PanelContentProps {
  title: string;
  /** Small capitals above the title. */
  overline?: string;
  /** A button beside the title. */
  titleAction?: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onClose: () => void;
  children: ReactNode;
}

/** The header, scrolling body and footer that dialogs, sheets and side panels share. */
export function PanelContent(props: PanelContentProps) {
  const { title, overline, titleAction, footer, scrollRef, onClose, children } = props;
  const { formatMessage } = useFormatter();
  return (
    <>
      <Row style={styles.header}>
        <Column fill gap={2}>
          {overline !== undefined && (
            <AppText variant="overline" color="muted">
              {overline}
            </AppText>
          )}
          <AppText variant="heading" headingLevel={2} numberOfLines={3}>
            {title}
          </AppText>
        </Column>
        {titleAction}
        <IconButton
          icon="x"
          label={formatMessage('common.close')}
          style={styles.close}
          onPress={onClose}
        />
      </Row>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer && (
        <Row wrap justify="flex-end" style={styles.footer}>
          {footer}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: 12, paddingTop: 16, paddingBottom: 8 },
  close: { alignSelf: 'flex-start' },
  body: { gap: 14, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
  footer: { flexShrink: 0, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 },
});
