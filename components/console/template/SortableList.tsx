import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useAppTheme } from '@/contexts/AppearanceContext';

const KEYBOARD_OPTIONS = { coordinateGetter: sortableKeyboardCoordinates };

interface SortableListProps {
  ids: UniqueIdentifier[];
  onMove: (fromIndex: number, toIndex: number) => void;
  /** Contains one SortableCard for each of `ids`. */
  children: ReactNode;
}

export function SortableList({ ids, onMove, children }: SortableListProps) {
  const sensors = useSensors(useSensor(PointerSensor), useSensor(KeyboardSensor, KEYBOARD_OPTIONS));
  const describePosition = (id: UniqueIdentifier) =>
    `position ${ids.indexOf(id) + 1} of ${ids.length}`;

  // The default announcements read out the ids.
  const announcements: Announcements = {
    onDragStart: ({ active }) => `Picked up at ${describePosition(active.id)}.`,
    onDragOver: ({ over }) => (over ? `Now at ${describePosition(over.id)}.` : undefined),
    onDragEnd: ({ active, over }) => `Dropped at ${describePosition((over ?? active).id)}.`,
    onDragCancel: () => 'Move cancelled.',
  };

  function handleDragEnd({ active, over }: DragEndEvent): void {
    if (over !== null && over.id !== active.id) {
      onMove(ids.indexOf(active.id), ids.indexOf(over.id));
    }
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{ announcements }}
      onDragEnd={handleDragEnd}
    >
      <SortableContext items={ids} strategy={verticalListSortingStrategy}>
        {children}
      </SortableContext>
    </DndContext>
  );
}

interface SortableCardProps {
  id: string;
  name: string;
  /** Marks the card as the start of a group. */
  isHeading: boolean;
  children: ReactNode;
}

export function SortableCard({ id, name, isHeading, children }: SortableCardProps) {
  const { control, colors } = useAppTheme();
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging,
  } = useSortable({ id });

  const itemStyle: CSSProperties = {
    transform: transform ? `translateY(${transform.y}px)` : undefined,
    transition,
    zIndex: isDragging ? 1 : 0,
    // The browser neither lays out nor paints a card that is out of view.
    contentVisibility: 'auto',
    containIntrinsicHeight: 'auto 60px',
    overflowClipMargin: '8px',
  };
  const handleStyle: CSSProperties = {
    display: 'grid',
    placeItems: 'center',
    width: control.smallHeight,
    height: control.height,
    cursor: isDragging ? 'grabbing' : 'grab',
    touchAction: 'none',
  };

  return (
    <div ref={setNodeRef} role="listitem" aria-label={name} style={itemStyle}>
      <Card
        style={[styles.card, isHeading && [styles.heading, { borderLeftColor: colors.selected }]]}
      >
        <div
          {...attributes}
          {...listeners}
          ref={setActivatorNodeRef}
          aria-label={`Reorder ${name}`}
          style={handleStyle}
        >
          <Icon name="menu" />
        </div>
        {children}
      </Card>
    </div>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 4, padding: 8 },
  heading: { marginTop: 8, paddingLeft: 5, borderLeftWidth: 4 },
});
