import type { FieldKind } from '@crewdocket/domain/schemas/template';
import type { ComponentType } from 'react';

import type { AnswerInputProps } from './answerInputProps';
import { ChoiceInput, YesNoInput } from './choiceInputs';
import { DateTimeInput } from './DateTimeInput';
import { NumberInput } from './NumberInput';
import { PhotoInputPreview } from './photoTiles';
import { SignatureInput } from './SignatureInput';
import { TextAnswerInput } from './TextAnswerInput';

/** The console draws these too, so none uses a phone service. The phone overrides `photo`. */
export const ANSWER_INPUTS: Record<FieldKind, ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  longtext: TextAnswerInput,
  number: NumberInput,
  date: DateTimeInput,
  time: DateTimeInput,
  bool: YesNoInput,
  choice: ChoiceInput,
  photo: PhotoInputPreview,
  signature: SignatureInput,
};
