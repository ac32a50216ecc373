import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { ScrollView, StyleSheet } from 'react-native';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { useTemplateEditor } from '@/hooks/console/useTemplateEditor';
import { useUrlParams } from '@/hooks/console/useUrlParams';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { parseId } from '@/lib/console/parseId';
import { showToast } from '@/lib/toasts';

import { FieldList } from './FieldList';
import { LivePreview } from './TemplatePreview';
import { VersionDialog } from './VersionDialog';
import { VersionList } from './VersionList';

interface TemplateEditorProps {
  namedTemplateId: string;
  latest: ReportTemplate;
}

/** Enter submits nothing here, because saving sends the template to every phone. */
export function TemplateEditor({ namedTemplateId, latest }: TemplateEditorProps) {
  const editor = useTemplateEditor(namedTemplateId, latest);
  const guardLeave = useLeaveGuard();
  const isWide = useBreakpoint() === 'wide';
  const { params, pushParams } = useUrlParams<'version'>();
  const openVersionId = parseId(params.version);
  const closeVersion = () => pushParams({ version: undefined });

  function saveChanges(): void {
    if (editor.isEdited) {
      editor.submit();
    } else {
      showToast('No changes to save');
    }
  }

  function startFromVersion({ fields }: ReportTemplate): void {
    guardLeave(() => {
      editor.replaceFields(fields);
      closeVersion();
    });
  }

  return (
    <>
      <Row wrap gap={12} justify="space-between" style={styles.toolbar}>
        <Column gap={2} style={styles.summary}>
          <Row>
            <AppText variant="heading" headingLevel={2}>
              Version {editor.baseVersion}
            </AppText>
            {editor.isEdited && <Chip dot tone="warning" label="Unsaved changes" />}
          </Row>
          <AppText variant="label" color="muted">
            Reports that are already started keep the version they began with.
          </AppText>
        </Column>
        <Row>
          {editor.isEdited && (
            <Button
              label="Discard changes"
              variant="secondary"
              onPress={() => guardLeave(() => editor.replaceFields(latest.fields))}
            />
          )}
          <Button label="Save new version" loading={editor.isSubmitting} onPress={saveChanges} />
        </Row>
      </Row>
      {editor.hasConflict && (
        <Banner
          title={`Version ${latest.version} was saved while you were editing.`}
          action={{ label: 'Combine changes', onPress: editor.mergeWithLatest }}
        >
          Your changes are still here. Combine them with that version, then save.
        </Banner>
      )}
      {!editor.hasConflict && editor.error !== undefined && (
        <Banner tone="danger">{editor.error}</Banner>
      )}
      <Row fill gap={24} align="stretch">
        <ScrollView style={styles.editor} contentContainerStyle={styles.editorContent}>
          <FieldList control={editor.control} />
          {!isWide && <LivePreview control={editor.control} />}
          <VersionList
            namedTemplateId={namedTemplateId}
            latest={latest}
            onOpen={(id) => pushParams({ version: id })}
          />
        </ScrollView>
        {isWide && <LivePreview control={editor.control} style={styles.preview} />}
      </Row>
      {openVersionId !== undefined && (
        <VersionDialog id={openVersionId} onStart={startFromVersion} onClose={closeVersion} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexShrink: 0 },
  summary: { flexShrink: 1 },
  editor: { flex: 1 },
  editorContent: { gap: 16, paddingBottom: 8 },
  preview: { width: 360 },
});
