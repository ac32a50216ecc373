import type { Formatter } from '@crewdocket/domain/format';
import { readSignature } from '@crewdocket/domain/rules/answers';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Field, useInputStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { FormatterContext, useFormatter } from '@/contexts/FormatterContext';

import { getFieldProps, type AnswerInputProps } from './answerInputProps';
import { SIGNATURE_BOX_HEIGHT, SignatureImage } from '../signature/SignatureImage';
import { SignaturePad, type SignaturePadProps } from '../signature/SignaturePad';

function EmptySignatureBox({ isInvalid }: { isInvalid: boolean }) {
  const { formatMessage } = useFormatter();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const color = isInvalid ? 'danger' : 'link';
  return (
    <Row justify="center" style={[inputStyles.box, styles.box, isInvalid && styles.invalid]}>
      <Icon name="pen-tool" size={18} color={color} />
      <AppText weight="semibold" color={color}>
        {formatMessage('answer.tapToSign')}
      </AppText>
    </Row>
  );
}

interface SignatureInputProps
  extends AnswerInputProps, Pick<SignaturePadProps, 'subtitle' | 'summary'> {
  /** The language of the open pad, which the client reads. Defaults to the user's. */
  padFormatter?: Formatter;
}

export function SignatureInput(props: SignatureInputProps) {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { field, value, error, subtitle, summary, padFormatter = formatter, onChange } = props;
  const [isPadOpen, setIsPadOpen] = useState(false);
  const signature = readSignature(value);

  function openPad(): void {
    Keyboard.dismiss();
    setIsPadOpen(true);
  }

  return (
    <Field {...getFieldProps(props)}>
      <Touchable
        aria-label={formatMessage(signature ? 'answer.signedField' : 'answer.unsignedField', {
          label: field.label,
        })}
        onPress={openPad}
      >
        {signature ? (
          <SignatureImage label={field.label} signature={signature} />
        ) : (
          <EmptySignatureBox isInvalid={error !== undefined} />
        )}
      </Touchable>
      {isPadOpen && (
        <FormatterContext value={padFormatter}>
          <SignaturePad
            label={field.label}
            subtitle={subtitle}
            summary={summary}
            signature={signature}
            onChange={onChange}
            onClose={() => setIsPadOpen(false)}
          />
        </FormatterContext>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ tones }) => ({
  box: { minHeight: SIGNATURE_BOX_HEIGHT },
  invalid: { borderColor: tones.danger.text, backgroundColor: tones.danger.tint },
}));
