import { readSignature } from '@crewdocket/domain/rules/answers';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Field, useInputStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';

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

export function SignatureInput(
  props: AnswerInputProps & Pick<SignaturePadProps, 'subtitle' | 'summary'>,
) {
  const { field, value, error, subtitle, summary, onChange } = props;
  const { formatMessage } = useFormatter();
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
        <SignaturePad
          label={field.label}
          subtitle={subtitle}
          summary={summary}
          signature={signature}
          onChange={onChange}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ tones }) => ({
  box: { minHeight: SIGNATURE_BOX_HEIGHT },
  invalid: { borderColor: tones.danger.text, backgroundColor: tones.danger.tint },
}));
