import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { PhonePage } from '@/components/phone/PhonePage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIsAddingPhotos } from '@/hooks/phone/photos';
import { useReportForm } from '@/hooks/phone/useReportForm';

import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftFields, DraftHeading, type DraftProps } from './draftParts';
import { useFieldScrolling } from './useFieldScrolling';

export function DraftScreen({ draft, fields }: DraftProps) {
  const { validation, saveError, setAnswer, saveDraft, submit } = useReportForm(draft, fields);
  const { scrollRef, contentRef, scrollProps, registerView, scrollToField } = useFieldScrolling();
  // A report submitted during an import would lack that photo.
  const isAddingPhotos = useIsAddingPhotos(draft.localId);

  function confirmSave(): void {
    // The keyboard would cover the confirmation.
    Keyboard.dismiss();
    saveDraft();
  }

  function submitReport(): void {
    Keyboard.dismiss();
    submit({ onInvalid: scrollToField });
  }

  return (
    <PhonePage
      back
      title="Report"
      scroll={false}
      offlineMessage={saveError === undefined ? 'Saved on this phone' : undefined}
      footer={
        <>
          <Button
            label="Save draft"
            variant="secondary"
            style={styles.save}
            onPress={confirmSave}
          />
          <Button
            label="Submit"
            icon="send"
            disabled={isAddingPhotos}
            style={styles.submit}
            onPress={submitReport}
          />
        </>
      }
    >
      {saveError !== undefined && (
        <Banner fullWidth tone="danger">
          {saveError}
        </Banner>
      )}
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <DraftHeading draft={draft} fields={fields} />
          {draft.problem && (
            <Banner tone="danger" title="Not sent.">
              {draft.problem.message}
            </Banner>
          )}
          <DraftFields
            draft={draft}
            fields={fields}
            validation={validation}
            registerView={registerView}
            onChange={setAnswer}
          />
          <DiscardDraftButton localId={draft.localId} />
        </View>
      </ScrollView>
    </PhonePage>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 16 },
  save: { flex: 2 },
  submit: { flex: 3 },
});
