import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useAppTheme } from '@/contexts/AppearanceContext';

interface FirstStepProps {
  number: number;
  title: string;
  description: string;
  isDone: boolean;
  /** The controls that carry out the step. */
  children: ReactNode;
}

export function FirstStep({ number, title, description, isDone, children }: FirstStepProps) {
  const { tones } = useAppTheme();
  const backgroundColor = tones[isDone ? 'success' : 'info'].tint;

  return (
    <Row wrap role="listitem" gap={12} justify="space-between">
      <Row gap={14} align="flex-start" style={styles.summary}>
        <Column align="center" justify="center" style={[styles.marker, { backgroundColor }]}>
          {isDone ? (
            <Icon name="check" color="success" />
          ) : (
            <AppText weight="bold" color="info">
              {number}
            </AppText>
          )}
        </Column>
        <Column fill gap={4}>
          <Row wrap>
            <AppText variant="subheading" headingLevel={3}>
              {title}
            </AppText>
            {isDone && <Chip tone="success" label="Done" />}
          </Row>
          <AppText color="muted">{description}</AppText>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { width: 36, height: 36, borderRadius: 18 },
  summary: { flexShrink: 1, flexBasis: 640 },
});
