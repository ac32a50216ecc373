import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import type { RequestDrag } from '@/hooks/console/planner/useRequestDrag';
import { useTray } from '@/hooks/console/planner/useTray';

import { WorkRequestList } from './WorkRequestList';

/** "To schedule" beside the board. It makes room for an open panel. */
export function WorkRequestTray({
  drag,
  isPanelOpen,
}: {
  drag: RequestDrag;
  isPanelOpen: boolean;
}) {
  const { openPanel } = usePlannerParams();
  const { title, isOpen, closeTray } = useTray();
  if (!isOpen) {
    return null;
  }

  return (
    // Hidden rather than removed, so that a closing panel can return the focus to its card.
    <Column
      role="group"
      aria-label="To schedule"
      style={[styles.tray, isPanelOpen && styles.hidden]}
    >
      <Row gap={0}>
        <AppText variant="subheading" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="plus" label="New request" onPress={() => openPanel({ request: 'new' })} />
        <IconButton icon="chevrons-right" label="Hide To schedule" onPress={closeTray} />
      </Row>
      <ScrollView>
        <WorkRequestList drag={drag} />
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  tray: { width: 224, gap: 4 },
  title: { flex: 1 },
  hidden: { display: 'none' },
});
