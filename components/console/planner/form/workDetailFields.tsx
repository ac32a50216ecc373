// Each of these needs a FormProvider whose values include `WorkDetailValues`.
import { LIMITS } from '@crewdocket/domain/limits';
import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AddressField } from '@/components/console/clients/AddressField';
import { TemplateSelect } from '@/components/console/template/TemplateSelect';
import { TitleCombobox } from '@/components/console/template/TitleCombobox';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Row } from '@/components/ui/Layout';
import type { WorkDetailValues } from '@/lib/console/planner/workDetails';

import { ProjectField } from './ProjectField';
import { WorkClientField } from './WorkClientField';

/** Title, client and address. Picking a template in Title also fills in its form and length. */
export function MainDetailFields({
  onTemplateLength,
}: {
  onTemplateLength: (minuteCount: number) => void;
}) {
  const { control, setValue } = useFormContext<WorkDetailValues>();
  const { field, fieldState } = useController({ control, name: 'title' });
  const { ref, value, onChange } = field;

  function applyTemplate({ id, name, durationMinutes }: NamedTemplate): void {
    onChange(name);
    setValue('namedTemplateId', id, { shouldDirty: true });
    if (durationMinutes !== null) {
      onTemplateLength(durationMinutes);
    }
  }

  return (
    <>
      <TitleCombobox
        ref={ref}
        autoFocus
        label="Title"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onPick={applyTemplate}
      />
      <WorkClientField />
      <AddressField control={control} name="address" coordinatesName="coordinates" />
    </>
  );
}

export function NotesField() {
  const { control } = useFormContext<WorkDetailValues>();
  return (
    <FormTextField
      multiline
      control={control}
      name="notes"
      label="Notes"
      maxLength={LIMITS.longTextLength}
    />
  );
}

export function OtherDetailFields() {
  const { control } = useFormContext<WorkDetailValues>();
  const { field, fieldState } = useController({ control, name: 'namedTemplateId' });
  return (
    <>
      <ProjectField control={control} name="projectId" />
      <TemplateSelect
        label="Report template"
        value={field.value ?? ''}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="clientPhone"
          label="Phone"
          inputMode="tel"
          autoComplete="off"
          maxLength={LIMITS.nameLength}
          containerStyle={styles.halfField}
        />
        <FormTextField
          control={control}
          name="coordinates"
          label="Coordinates"
          placeholder="lat, lng"
          maxLength={LIMITS.nameLength}
          containerStyle={styles.halfField}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ halfField: { flex: 1 } });
