import { formatCount, type Formatter } from '@crewdocket/domain/format';
import type { CoverItem } from '@crewdocket/domain/schemas/cover';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { AVAILABILITY_DISPLAY } from '@/lib/console/planner/conflictText';
import {
  listActionOptions,
  listColleagues,
  type CoverContext,
  type CoverDecision,
} from '@/lib/console/planner/coverChoices';
import { formatItemTime, getItemSubtitle } from '@/lib/console/planner/workItem';

interface CoverRowProps {
  decision: CoverDecision;
  /** Those of every row, which can make a colleague busy. */
  decisions: CoverDecision[];
  context: CoverContext;
  onChange: (choice: string) => void;
}

function describeTime({ work, series }: CoverItem, formatter: Formatter): string {
  const time = formatItemTime(work, formatter);
  if (series === null) {
    return time;
  }
  const extent = series.isEndless
    ? 'A series with no end'
    : formatCount(series.appointmentCount, 'visit');
  return `${extent}, from ${time}`;
}

export function CoverRow({
  decision: { item, choice },
  decisions,
  context,
  onChange,
}: CoverRowProps) {
  const heading = [getItemSubtitle(item.work), item.work.title].filter(Boolean).join(' · ');
  const time = describeTime(item, context.formatter);
  const colleagues = listColleagues(item, decisions, context);
  const colleagueOptions = colleagues.map(({ id, displayName, availability, knowsClient }) => ({
    value: id,
    label: [displayName, availability !== 'free' && availability, knowsClient && 'knows the client']
      .filter(Boolean)
      .join(' · '),
  }));
  const chosenColleague = colleagues.find(({ id }) => id === choice);
  const isUncovered = context.absentId !== null && !chosenColleague && item.proposedUserId === null;

  return (
    <Column gap={8} style={{ paddingBottom: 12 }}>
      <Divider />
      <Column>
        <AppText weight="semibold" numberOfLines={2}>
          {heading}
        </AppText>
        <AppText variant="label" color="muted">
          {time}
        </AppText>
      </Column>
      <Row>
        <Column fill>
          <SelectField
            hideLabel
            label={`${heading}, ${time}`}
            options={[...colleagueOptions, ...listActionOptions(item, context)]}
            value={choice}
            onChange={onChange}
          />
        </Column>
        {chosenColleague && <Chip dot {...AVAILABILITY_DISPLAY[chosenColleague.availability]} />}
        {isUncovered && <Chip dot tone="warning" label="Nobody is free" />}
      </Row>
    </Column>
  );
}
