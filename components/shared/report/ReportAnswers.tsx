import {
  listAnsweredSections,
  listUnansweredFields,
  type Answer,
} from '@crewdocket/domain/rules/answers';
import { formatAnswer, formatFlaggedAnswer } from '@crewdocket/domain/rules/answerText';
import { findFlag } from '@crewdocket/domain/rules/flags';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';

import { AnswerTable } from './AnswerTable';
import { answerLayout, getReadingLayout } from './inputs/answerLayout';
import { SectionHeading } from './SectionHeading';
import { SignatureImage } from './signature/SignatureImage';

export interface ReportAnswersProps {
  fields: readonly TemplateField[];
  values: ReportValues;
  /** Called once for each photo field that has photos. */
  renderPhotos?: (hashes: string[]) => ReactNode;
}

export function AnswerText({ answer }: { answer: Answer }) {
  const formatter = useFormatter();
  const flag = findFlag(answer);
  return (
    <Row gap={6}>
      {flag && <Icon name="flag" size={14} color="warning" />}
      <AppText
        selectable
        color={flag ? 'warning' : 'text'}
        weight={answer.kind === 'longtext' ? 'regular' : 'semibold'}
      >
        {flag ? formatFlaggedAnswer(flag, formatter) : formatAnswer(answer, formatter)}
      </AppText>
    </Row>
  );
}

function ChecklistItem({ text, isTicked }: { text: string; isTicked: boolean }) {
  return (
    <Row accessible role="checkbox" aria-disabled aria-checked={isTicked} aria-label={text}>
      <Icon name={isTicked ? 'check-square' : 'square'} color={isTicked ? 'link' : 'muted'} />
      <AppText color={isTicked ? 'text' : 'muted'}>{text}</AppText>
    </Row>
  );
}

/** The read-only answers of a report, in template order. */
export function ReportAnswers({ fields, values, renderPhotos }: ReportAnswersProps) {
  const { formatMessage } = useFormatter();
  const unansweredLabels = listUnansweredFields(fields, values).map(({ label }) => label);

  function renderValue(answer: Answer): ReactNode {
    const { kind, value, field } = answer;
    switch (kind) {
      case 'photo':
        return renderPhotos?.(value);
      case 'signature':
        return <SignatureImage label={field.label} signature={value} />;
      case 'table':
        return <AnswerTable field={field} rows={value} />;
      case 'checklist':
        return field.options.map((option) => (
          <ChecklistItem key={option} text={option} isTicked={value.includes(option)} />
        ));
      default:
        return <AnswerText answer={answer} />;
    }
  }

  return (
    <Column gap={14}>
      {listAnsweredSections(fields, values).map(({ heading, answers }) => (
        <Column key={heading?.key ?? ''} gap={10}>
          {heading && <SectionHeading field={{ label: heading.label }} />}
          <View style={[answerLayout.grid, answerLayout.readings]}>
            {answers.map((answer) => (
              <Column key={answer.field.key} gap={4} style={getReadingLayout(answer)}>
                <AppText variant="label" color="muted">
                  {answer.field.label}
                </AppText>
                {renderValue(answer)}
              </Column>
            ))}
          </View>
        </Column>
      ))}
      {unansweredLabels.length > 0 && (
        <AppText variant="label" color="muted">
          {formatMessage('answer.notAnswered', { labels: unansweredLabels.join(' · ') })}
        </AppText>
      )}
    </Column>
  );
}
