import { countRequiredAnswers } from '@crewdocket/domain/rules/draftValues';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { PhonePage } from '@/components/phone/PhonePage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIsAddingPhotos } from '@/hooks/phone/photos';
import { useReportForm } from '@/hooks/phone/useReportForm';
import type { LocalReport } from '@/lib/phone/reports/localReport';

import { DiscardDraftButton } from './DiscardDraftButton';
import { ANSWER_INPUTS } from './inputs/answerInputs';
import { DraftIdContext, DraftPhotoInput } from './photos/DraftPhotoInput';
import { ReportFields } from './ReportFields';
import { useFieldScrolling } from './useFieldScrolling';

const PHONE_INPUTS = { ...ANSWER_INPUTS, photo: DraftPhotoInput };

interface DraftProps {
  report: LocalReport;
  fields: TemplateField[];
}

function DraftHeading({ report: { heading, values }, fields }: DraftProps) {
  const { answeredCount, requiredCount } = countRequiredAnswers(fields, values);
  const progress = requiredCount > 0 && `${answeredCount} of ${requiredCount} required answers`;
  return (
    <View>
      <AppText variant="subheading" headingLevel={2}>
        {heading.title}
      </AppText>
      <AppText variant="label" color="muted">
        {[heading.client, progress].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

export function DraftScreen({ report, fields }: DraftProps) {
  const { errors, saveError, setAnswer, saveDraft, submit } = useReportForm(report, fields);
  const { scrollRef, contentRef, scrollProps, registerView, scrollToField } = useFieldScrolling();
  // A report submitted during an import would lack that photo.
  const isAddingPhotos = useIsAddingPhotos(report.localId);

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
          <Button label="Save draft" variant="secondary" style={styles.save} onPress={saveDraft} />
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
          <DraftHeading report={report} fields={fields} />
          {report.problem && (
            <Banner tone="danger" title="Not sent.">
              {report.problem.message}
            </Banner>
          )}
          <DraftIdContext value={report.localId}>
            <ReportFields
              fields={fields}
              values={report.values}
              errors={errors}
              inputs={PHONE_INPUTS}
              registerView={registerView}
              onChange={setAnswer}
            />
          </DraftIdContext>
          <DiscardDraftButton localId={report.localId} />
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
