import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface DetailRowProps {
  icon: IconName;
  label: string;
  /** A string is drawn as the value; anything else, such as chips, is drawn as given. */
  children: ReactNode;
}

export function DetailRow({ icon, label, children }: DetailRowProps) {
  return (
    <Row gap={16}>
      <Row>
        <Icon name={icon} size={15} />
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      </Row>
      <Row fill wrap gap={4} justify="flex-end">
        {typeof children === 'string' ? (
          <AppText selectable weight="semibold" align="right" style={styles.value}>
            {children}
          </AppText>
        ) : (
          children
        )}
      </Row>
    </Row>
  );
}

// Without a maximum, a browser does not break a long word such as an e-mail address.
const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
