import { LIMITS } from '@crewdocket/domain/limits';
import { FIELD_KINDS, type FieldKind } from '@crewdocket/domain/schemas/templateField';
import { memo, useCallback } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';
import { toEditableField, type EditableField } from '@/lib/console/templateForm';
import { showToast } from '@/lib/toasts';

import { FieldCard } from './FieldCard';
import { createBlankField, FIELD_KIND_DISPLAY, getFieldName } from './fieldKinds';
import { SortableList } from './SortableList';

const LIST_STYLE = { display: 'grid', gridTemplateColumns: '100%', gap: 8 };

export const FieldList = memo(function FieldList({ control }: { control: TemplateControl }) {
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'fields' });

  function addField(kind: FieldKind): void {
    const columns = kind === 'table' ? [createBlankField('text')] : [];
    const field = toEditableField({ ...createBlankField(kind), columns });
    append(field, { focusName: `fields.${fields.length}.label` });
  }

  const removeField = useCallback(
    (index: number, field: EditableField) => {
      remove(index);
      showToast(`${getFieldName(field.label)} removed`, {
        label: 'Undo',
        onPress: () => insert(index, field),
      });
    },
    [insert, remove],
  );

  return (
    <>
      <SortableList ids={fields.map(({ id }) => id)} onMove={move}>
        {/* A grid, because a flex column lays out every card again on each keystroke. */}
        <div role="list" aria-label="Fields" style={LIST_STYLE}>
          {fields.map(({ id }, index) => (
            <FieldCard
              key={id}
              id={id}
              control={control}
              index={index}
              isLast={index === fields.length - 1}
              onMove={move}
              onRemove={removeField}
            />
          ))}
        </div>
      </SortableList>
      {fields.length < LIMITS.templateFieldCount ? (
        <Card role="group" aria-label="Add a field" title="Add a field">
          <Row wrap>
            {FIELD_KINDS.map((kind) => (
              <Button
                key={kind}
                {...FIELD_KIND_DISPLAY[kind]}
                small
                variant="secondary"
                onPress={() => addField(kind)}
              />
            ))}
          </Row>
        </Card>
      ) : (
        <Banner tone="info">A template has at most {LIMITS.templateFieldCount} fields.</Banner>
      )}
    </>
  );
});
