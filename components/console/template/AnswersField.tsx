import { formatFixedAnswer } from '@crewdocket/domain/rules/answerText';
import type { FixedAnswer } from '@crewdocket/domain/schemas/templateField';
import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { useController } from 'react-hook-form';

import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';

interface AnswersFieldProps {
  control: TemplateControl;
  name: `fields.${number}.flaggedAnswers` | `fields.${number}.condition.answers`;
  label: string;
  hint?: string;
  offeredAnswers: FixedAnswer[];
}

/** A chosen answer that is no longer offered stays listed, so that no rule changes unnoticed. */
export function AnswersField({ control, name, label, hint, offeredAnswers }: AnswersFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { value: chosenAnswers, onChange } = field;

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap role="group" aria-label={label} style={{ columnGap: 20, rowGap: 0 }}>
        {union(offeredAnswers, chosenAnswers).map((answer) => {
          const text = formatFixedAnswer(answer);
          return (
            <Checkbox
              key={JSON.stringify(answer)}
              label={offeredAnswers.includes(answer) ? text : `${text} (no longer offered)`}
              value={chosenAnswers.includes(answer)}
              onChange={() => onChange(xor(chosenAnswers, [answer]))}
            />
          );
        })}
      </Row>
    </Field>
  );
}
