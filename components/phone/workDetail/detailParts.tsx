import { Fragment, type ReactNode } from 'react';

import { WaitingMark, WorkStatusChips } from '@/components/phone/agenda/cardParts';
import { AppText } from '@/components/ui/AppText';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/FactRow';
import type { IconName } from '@/components/ui/Icon';
import { Divider, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { AgendaItem } from '@/lib/phone/agenda/agendaRows';
import { listColleagueNames } from '@/lib/phone/agenda/assignees';

import { LinkedText } from './LinkedText';

interface Detail {
  icon: IconName;
  label: string;
  /** The row is omitted when this is empty. */
  value: ReactNode;
}

interface WorkSummaryProps {
  item: AgendaItem;
  details: readonly Detail[];
  /** Drawn between the title and the card. */
  children?: ReactNode;
}

/** The status, the title, and a card of `details` followed by the project and other assignees. */
export function WorkSummary({ item, details, children }: WorkSummaryProps) {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { user } = useAccount();
  const now = useCurrentTime();
  const assigneeChips = listColleagueNames(item, user.id, formatter).map((name, index) => (
    <Chip key={index} label={name} />
  ));
  const allDetails: Detail[] = [
    ...details,
    { icon: 'folder', label: formatMessage('common.project'), value: item.projectName },
    {
      icon: 'users',
      label: formatMessage('work.colleagues'),
      value: assigneeChips.length > 0 && assigneeChips,
    },
  ];
  const filledDetails = allDetails.filter(({ value }) => Boolean(value));

  return (
    <>
      <Row wrap>
        <WorkStatusChips item={item} now={now} />
        {item.isWaiting && <WaitingMark />}
      </Row>
      <AppText selectable variant="title" headingLevel={2}>
        {item.title}
      </AppText>
      {children}
      <Card>
        {filledDetails.map(({ icon, label, value }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <FactRow icon={icon} label={label}>
              {value}
            </FactRow>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function TextSection({ title, text }: { title: string; text: string }) {
  if (text.trim() === '') {
    return null;
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        <LinkedText text={text} />
      </Card>
    </>
  );
}
