import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';

import { useOpenPage } from './LeaveGuard';
import { ButtonGroup } from './toolbarParts';

interface RecordHeaderProps {
  title: string;
  subtitle?: string;
  /** The list that the page belongs to. */
  parent: { label: string; href: Href };
  /** Buttons. */
  children?: ReactNode;
}

/** The top of a page below a list, with a way back to that list. */
export function RecordHeader({ title, subtitle = '', parent, children }: RecordHeaderProps) {
  const openPage = useOpenPage();
  return (
    <Row wrap gap={12}>
      <Row style={styles.title}>
        <IconButton icon="arrow-left" label={parent.label} onPress={() => openPage(parent.href)} />
        <Column fill>
          <AppText variant="title" headingLevel={2}>
            {title}
          </AppText>
          {subtitle !== '' && <AppText color="muted">{subtitle}</AppText>}
        </Column>
      </Row>
      {children && <ButtonGroup>{children}</ButtonGroup>}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, flexBasis: 280 } });
