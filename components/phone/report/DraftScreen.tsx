import { listUnansweredFields } from '@crewdocket/domain/rules/answers';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { PhonePage } from '@/components/phone/PhonePage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { useIsAddingPhotos } from '@/hooks/phone/photos';
import { useReportForm } from '@/hooks/phone/useReportForm';

import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftFields } from './DraftFields';
import { DraftHeading, type DraftProps } from './draftParts';
import { buildSubmitPrompt, SIGNED_EDIT_PROMPT } from './draftPrompts';
import { KeptDraftBanner } from './KeptDraftBanner';
import { OtherTemplateBanner } from './OtherTemplateBanner';
import { useFieldScrolling } from './useFieldScrolling';

export function DraftScreen({ draft, template }: DraftProps) {
  const { fields } = template;
  const formatter = useFormatter();
  const { formatMessage, renderMessage } = formatter;
  const form = useReportForm(draft, fields);
  const { confirm, confirmDialog } = useConfirmDialog();
  const { scrollRef, contentRef, scrollProps, registerView, scrollToField } = useFieldScrolling();
  // A report submitted during an import would lack that photo.
  const isAddingPhotos = useIsAddingPhotos(draft.localId);

  function confirmSave(): void {
    // The keyboard would cover the confirmation.
    Keyboard.dismiss();
    form.saveDraft();
  }

  async function editSignedAnswer(field: TemplateField, edits: ReportValues): Promise<void> {
    Keyboard.dismiss();
    if (await confirm(SIGNED_EDIT_PROMPT)) {
      const signatures = fields
        .slice(fields.indexOf(field))
        .filter(({ kind }) => kind === 'signature');
      form.setAnswers({
        ...edits,
        ...Object.fromEntries(signatures.map(({ key }) => [key, null])),
      });
    }
  }

  async function submitReport(): Promise<void> {
    Keyboard.dismiss();
    const { values, invalidField } = form.validateAnswers();
    if (invalidField !== undefined) {
      scrollToField(invalidField.key);
    } else if (await confirm(buildSubmitPrompt(listUnansweredFields(fields, values), formatter))) {
      form.submitValues(values);
    }
  }

  return (
    <PhonePage
      back
      title={formatMessage('report.title')}
      scroll={false}
      offlineMessage={form.isUnsaved ? undefined : formatMessage('report.savedOnPhone')}
      footer={
        <>
          <Button
            label={formatMessage('report.saveDraft')}
            variant="secondary"
            style={styles.save}
            onPress={confirmSave}
          />
          <Button
            label={formatMessage('report.submit')}
            icon="send"
            disabled={isAddingPhotos}
            style={styles.submit}
            onPress={() => void submitReport()}
          />
        </>
      }
    >
      {form.refusal !== undefined && (
        <Banner fullWidth tone="danger">
          {form.refusal}
        </Banner>
      )}
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <DraftHeading draft={draft} template={template} />
          <KeptDraftBanner appointmentId={draft.appointmentId} />
          <OtherTemplateBanner draft={draft} template={template} />
          {draft.problem && (
            <Banner tone="danger" title={formatMessage('report.notSent')}>
              {renderMessage(draft.problem.message)}
            </Banner>
          )}
          <DraftFields
            draft={draft}
            template={template}
            validation={form.validation}
            registerView={registerView}
            onEdit={form.setAnswers}
            onSignedEdit={(field, edits) => void editSignedAnswer(field, edits)}
          />
          <DiscardDraftButton localId={draft.localId} />
        </View>
      </ScrollView>
      {confirmDialog}
    </PhonePage>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 16 },
  save: { flex: 2 },
  submit: { flex: 3 },
});
