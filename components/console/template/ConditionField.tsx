import { listFixedAnswers } from '@crewdocket/domain/schemas/templateField';
import { useController, useWatch } from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';
import { normalizeField, type EditableField } from '@/lib/console/templateForm';

import { AnswersField } from './AnswersField';
import { getFieldName } from './fieldKinds';

/** The fields on which a later one can depend. */
function listSources(fields: EditableField[]) {
  return fields
    .map((field, index) => ({
      index,
      value: field.key,
      label: `Depending on “${getFieldName(field.label)}”`,
      answers: listFixedAnswers(normalizeField(field)),
    }))
    .filter(({ answers }) => answers.length > 0);
}

export function ConditionField({ control, index }: { control: TemplateControl; index: number }) {
  const name = `fields.${index}.condition` as const;
  const { field: sourceKey, fieldState } = useController({ control, name: `${name}.key` });
  const { field: chosenAnswers } = useController({ control, name: `${name}.answers` });
  // `compute` keeps a keystroke in any other field from rendering this one.
  const sources = useWatch({ control, name: 'fields', compute: listSources }).filter(
    (source) => source.index < index,
  );
  const source = sources.find(({ value }) => value === sourceKey.value);
  const isBroken = sourceKey.value !== '' && source === undefined;
  const brokenOption = {
    value: sourceKey.value,
    label: 'Depending on a field that was moved, changed or removed',
  };

  function changeSource(key: string): void {
    chosenAnswers.onChange(sources.find(({ value }) => value === key)?.answers.slice(0, 1) ?? []);
    sourceKey.onChange(key);
  }

  return (
    <>
      <SelectField
        label="Shown"
        emptyLabel="Always"
        hint={
          sources.length === 0
            ? 'To show it only sometimes, put a yes/no or choice field above it.'
            : undefined
        }
        options={isBroken ? [brokenOption, ...sources] : sources}
        value={sourceKey.value}
        error={isBroken ? fieldState.error?.message : undefined}
        onChange={changeSource}
      />
      {source && (
        <AnswersField
          control={control}
          name={`${name}.answers`}
          label="Only when the answer is"
          offeredAnswers={source.answers}
        />
      )}
    </>
  );
}
