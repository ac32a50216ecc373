import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';

import { NewTemplateDialog } from './NewTemplateDialog';
import { TemplateDetailsDialog } from './TemplateDetailsDialog';
import { listTemplateOptions } from './templateOptions';

interface TemplateBarProps {
  templates: NamedTemplate[];
  /** The open one. */
  template: NamedTemplate;
  onOpen: (id: string) => Promise<void>;
}

export function TemplateBar({ templates, template, onOpen }: TemplateBarProps) {
  const guardLeave = useLeaveGuard();
  const [dialog, setDialog] = useState<'details' | 'duplicate' | 'new'>();
  const closeDialog = () => setDialog(undefined);

  return (
    <Row wrap justify="space-between" style={styles.bar}>
      <Row style={styles.picker}>
        <SelectField
          hideLabel
          label="Template"
          options={listTemplateOptions(templates)}
          value={template.id}
          containerStyle={styles.select}
          onChange={(id) => guardLeave(() => void onOpen(id))}
        />
        {template.isDefault && <Chip label="Default" />}
      </Row>
      <Row wrap>
        <Button small label="Details" variant="secondary" onPress={() => setDialog('details')} />
        <Button
          small
          label="Duplicate"
          variant="secondary"
          onPress={() => guardLeave(() => setDialog('duplicate'))}
        />
        <Button
          small
          label="New template"
          icon="plus"
          variant="secondary"
          onPress={() => guardLeave(() => setDialog('new'))}
        />
      </Row>
      {dialog === 'details' && <TemplateDetailsDialog template={template} onClose={closeDialog} />}
      {(dialog === 'new' || dialog === 'duplicate') && (
        <NewTemplateDialog
          openTemplate={template}
          isCopy={dialog === 'duplicate'}
          onCreated={onOpen}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 0 },
  picker: { flexShrink: 1, flexBasis: 380 },
  select: { flexShrink: 1, flexBasis: 300 },
});
