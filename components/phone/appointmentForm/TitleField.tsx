import { LIMITS } from '@crewdocket/domain/limits';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { ToggleBase } from '@/components/ui/ToggleBase';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AppointmentForm } from '@/hooks/phone/useAppointmentForm';

/** More would push the other fields out of view. */
const INITIAL_CHIP_COUNT = 5;

/** The company's templates as chips, and a typed title for anything else. */
export function TitleField({ form, control, templates, pickTemplate }: AppointmentForm) {
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  const templateId = useWatch({ control, name: 'templateId' });
  const [areAllShown, setAreAllShown] = useState(false);
  const [isChipPicked, setIsChipPicked] = useState(false);
  const otherChoice = { id: '', name: formatMessage('appointmentForm.otherKind') };
  const shownTemplates = templates.filter(
    ({ id }, index) => areAllShown || index < INITIAL_CHIP_COUNT || id === templateId,
  );

  function pickChip(id: string): void {
    setIsChipPicked(true);
    pickTemplate(id);
  }

  return (
    <Field label={formatMessage('appointmentForm.what')}>
      {templates.length > 0 && (
        <Row wrap gap={6} role="radiogroup" aria-label={formatMessage('appointmentForm.kind')}>
          {[...shownTemplates, otherChoice].map(({ id, name }) => (
            <ToggleBase
              key={id}
              role="radio"
              checked={id === templateId}
              style={[styles.chip, id === templateId && styles.selectedChip]}
              onPress={() => pickChip(id)}
            >
              <AppText
                variant="label"
                weight="semibold"
                color={id === templateId ? 'onBrand' : 'muted'}
                numberOfLines={1}
              >
                {name}
              </AppText>
            </ToggleBase>
          ))}
          {shownTemplates.length < templates.length && (
            <Button
              small
              label={formatMessage('appointmentForm.showAll')}
              variant="plain"
              onPress={() => setAreAllShown(true)}
            />
          )}
        </Row>
      )}
      {templateId === '' && (
        <FormTextField
          hideLabel
          control={control}
          name="title"
          label={formatMessage('appointmentForm.what')}
          placeholder={formatMessage('appointmentForm.whatPlaceholder')}
          autoFocus={isChipPicked}
          maxLength={LIMITS.nameLength}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('clientName')}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.chip,
    backgroundColor: colors.field,
  },
  selectedChip: { backgroundColor: colors.selected },
}));
