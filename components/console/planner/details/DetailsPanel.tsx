import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { getItemType, type WorkItem } from '@/lib/console/planner/workItem';

interface DetailsPanelProps {
  item: WorkItem;
  onDelete: () => void;
  children: ReactNode;
}

/** The title, history and footer that the details of appointments and activities share. */
export function DetailsPanel({ item, onDelete, children }: DetailsPanelProps) {
  const { openItem, closePanel } = usePlannerParams();
  const type = getItemType(item);

  return (
    <SidePanel
      overline={type}
      title={item.title}
      onClose={closePanel}
      footer={
        <>
          <Button label="Delete" variant="danger" style={styles.delete} onPress={onDelete} />
          <Button
            label="Duplicate"
            variant="secondary"
            onPress={() => openItem(item, 'duplicate')}
          />
          <Button label="Edit" icon="edit-2" onPress={() => openItem(item, 'edit')} />
        </>
      }
    >
      <Column gap={18}>
        {children}
        <RecordHistory recordType={type} recordId={item.id} />
      </Column>
    </SidePanel>
  );
}

const styles = StyleSheet.create({ delete: { marginRight: 'auto' } });
