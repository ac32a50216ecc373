import { listAnsweredSections } from '@crewdocket/domain/rules/answers';
import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { getDecimalMark, type DecimalMark } from '@crewdocket/domain/rules/numberInput';
import { Fragment } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';

import { AnswerText, type ReportAnswersProps } from '../ReportAnswers';

interface AnswerSummaryProps extends ReportAnswersProps {
  signatureKey: string;
  /** The one with which the numbers were typed. Defaults to the reader's. */
  decimalMark?: DecimalMark;
}

/** What a signature covers: the answers above it. `values` are those of a draft. */
export function AnswerSummary(props: AnswerSummaryProps) {
  const { fields, values, signatureKey, decimalMark, renderPhotos } = props;
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const styles = useStyles();
  const signatureIndex = fields.findIndex(({ key }) => key === signatureKey);
  const coveredFields = fields.slice(0, signatureIndex).filter(({ kind }) => kind !== 'signature');
  const parsed = parseDraftValues(coveredFields, values, decimalMark ?? getDecimalMark(formatter));
  const sections = listAnsweredSections(coveredFields, parsed.values);

  return (
    <Column gap={8}>
      {Object.keys(parsed.errors).length > 0 && (
        <Banner>{formatMessage('answer.summaryIncomplete')}</Banner>
      )}
      {sections.length === 0 && (
        <AppText color="muted">{formatMessage('answer.summaryEmpty')}</AppText>
      )}
      {sections.map(({ heading, answers }) => (
        <Fragment key={heading?.key ?? ''}>
          {heading && (
            <AppText variant="overline" color="link" headingLevel={3}>
              {heading.label}
            </AppText>
          )}
          {answers.map((answer) => (
            <Row key={answer.field.key} gap={12} align="flex-start" style={styles.answer}>
              <AppText variant="label" color="muted" style={styles.label}>
                {answer.field.label}
              </AppText>
              <Column fill>
                {answer.kind === 'photo' ? (
                  renderPhotos?.(answer.value)
                ) : (
                  <AnswerText answer={answer} />
                )}
              </Column>
            </Row>
          ))}
        </Fragment>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  answer: { paddingBottom: 8, borderBottomWidth: 1, borderColor: colors.border },
  label: { width: '40%', paddingTop: 1 },
}));
