import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/theme';

import { AppText } from './AppText';
import { createStyles } from './createStyles';
import { Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite `title`. */
  action?: ReactNode;
  /** Removes the padding and gap, for tables and lists that draw their own rows. */
  flush?: boolean;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText variant="overline" color="muted" headingLevel={2}>
      {children}
    </AppText>
  );
}

export function Card({ title, action, flush, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, flush && styles.flush, style]} {...viewProps}>
      {title !== undefined && (
        <Row justify="space-between">
          <SectionTitle>{title}</SectionTitle>
          {action}
        </Row>
      )}
      {children}
    </View>
  );
}

export function PressableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable style={[useStyles().card, style]} {...touchableProps} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
}));
