import { LIMITS } from '@crewdocket/domain/limits';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, type ScrollView } from 'react-native';

import { FormSheet } from '@/components/phone/FormSheet';
import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppointmentForm, type AppointmentFormOptions } from '@/hooks/phone/useAppointmentForm';

import { SiteFields } from './SiteFields';
import { TimeFields } from './TimeFields';
import { TitleField } from './TitleField';

export function AppointmentSheet(props: AppointmentFormOptions & { onClose: () => void }) {
  const { appointment, onClose } = props;
  const { formatMessage } = useFormatter();
  const form = useAppointmentForm(props);
  const { control, submit, isSubmitting, isDirty, formError } = form;
  const scrollRef = useRef<ScrollView>(null);
  const startsNow = useWatch({ control, name: 'startsNow' });
  const [areNotesShown, setAreNotesShown] = useState(Boolean(appointment?.notes));

  return (
    <FormSheet
      title={
        appointment
          ? formatMessage('appointmentForm.editTitle')
          : formatMessage('appointmentForm.new')
      }
      submitButton={{
        label: formatMessage(startsNow ? 'appointmentForm.saveAndStart' : 'common.save'),
        icon: startsNow ? 'play' : 'check',
        loading: isSubmitting,
        onPress: submit,
      }}
      hasUnsavedInput={isDirty}
      scrollRef={scrollRef}
      onClose={onClose}
    >
      <FormBody error={formError} onSubmit={submit}>
        <TitleField {...form} />
        <SiteFields {...form} />
        <TimeFields
          {...form}
          isNowOffered={appointment === undefined}
          onExpanded={() => scrollRef.current?.scrollToEnd()}
        />
        {areNotesShown ? (
          <FormTextField
            multiline
            control={control}
            name="notes"
            label={formatMessage('work.notes')}
            autoFocus={!appointment?.notes}
            maxLength={LIMITS.longTextLength}
          />
        ) : (
          <Button
            small
            label={formatMessage('appointmentForm.addNote')}
            icon="plus"
            variant="plain"
            style={styles.notesButton}
            onPress={() => setAreNotesShown(true)}
          />
        )}
      </FormBody>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  notesButton: { alignSelf: 'flex-start', marginLeft: -12, marginTop: -8, marginBottom: -20 },
});
