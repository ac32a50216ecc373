import type { FieldKind } from '@crewdocket/domain/schemas/templateField';
import type { ComponentType } from 'react';

import type { AnswerInputProps } from './answerInputProps';
import { ChecklistInput } from './ChecklistInput';
import { ChoiceInput, YesNoInput } from './choiceInputs';
import { DateTimeInput } from './DateTimeInput';
import { NumberInput } from './NumberInput';
import { PhotoInputPreview } from './photoTiles';
import { SignatureInput } from './SignatureInput';
import { TableInput } from './TableInput';
import { TextAnswerInput } from './TextAnswerInput';
import { SectionHeading } from '../SectionHeading';

/** The console draws these too, so none uses a phone service. The phone overrides the last three. */
export const ANSWER_INPUTS: Record<FieldKind, ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  longtext: TextAnswerInput,
  number: NumberInput,
  date: DateTimeInput,
  time: DateTimeInput,
  bool: YesNoInput,
  choice: ChoiceInput,
  checklist: ChecklistInput,
  table: TableInput,
  photo: PhotoInputPreview,
  signature: SignatureInput,
  section: SectionHeading,
};
