import { ENGLISH } from '@crewdocket/domain/i18n/translator';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Dashboard, PersonState } from '@crewdocket/domain/schemas/dashboard';
import { mapValues } from 'es-toolkit/object/mapValues';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { ExpandableList } from '@/components/console/ExpandableList';
import { LinkRow } from '@/components/console/LinkRow';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Divider, Row } from '@/components/ui/Layout';
import { STATUS_DISPLAY } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

const INITIAL_PERSON_COUNT = 10;

const STATE_DISPLAY: Record<PersonState, { label: string; tone: Tone }> = {
  ...mapValues(STATUS_DISPLAY, ({ labelCode, tone }) => ({
    label: ENGLISH.formatMessage(labelCode),
    tone,
  })),
  travelling: { label: 'On the way', tone: 'info' },
  other_work: { label: 'Other work', tone: 'info' },
  paused: { label: 'Paused', tone: 'warning' },
  not_started: { label: 'Not started', tone: 'warning' },
  away: { label: 'Away', tone: 'neutral' },
};

function TeamMemberRow({ date, person }: { date: string; person: Dashboard['team'][number] }) {
  const { displayName, appointment, state } = person;
  const { timeZone } = useAccount().company;
  const { formatInstant } = useFormatter();
  const isNarrow = useBreakpoint() === 'narrow';
  const href = buildPlannerLink({
    view: 'day',
    date,
    ...(appointment && { appointment: appointment.id }),
  });

  function formatStart(startsAt: string): string {
    const startsToday = toCalendarDate(startsAt, timeZone) === date;
    return formatInstant(startsAt, startsToday ? 'time' : 'dayMonth');
  }

  return (
    <LinkRow href={href}>
      <Avatar name={displayName} />
      <Row fill wrap gap={0} style={styles.text}>
        <AppText weight="semibold" numberOfLines={1} style={styles.name}>
          {displayName}
        </AppText>
        <AppText
          color={appointment ? 'text' : 'muted'}
          numberOfLines={1}
          style={styles.appointment}
        >
          {appointment
            ? [appointment.title, appointment.client].filter(Boolean).join(' · ')
            : 'Nothing planned today'}
        </AppText>
      </Row>
      {appointment && !isNarrow && (
        <AppText variant="label" color="muted">
          {formatStart(appointment.startsAt)}
        </AppText>
      )}
      {state && (
        <Row justify="flex-end" style={!isNarrow && styles.status}>
          <Chip dot {...STATE_DISPLAY[state]} />
        </Row>
      )}
    </LinkRow>
  );
}

export function TeamNow({ date, team }: Pick<Dashboard, 'date' | 'team'>) {
  if (team.length === 0) {
    return <AppText color="muted">People appear here once their phone is approved.</AppText>;
  }
  return (
    <ExpandableList
      items={team}
      initialCount={INITIAL_PERSON_COUNT}
      renderItem={(person, index) => (
        <Fragment key={person.id}>
          {index > 0 && <Divider />}
          <TeamMemberRow date={date} person={person} />
        </Fragment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 13 },
  name: { flexBasis: 140, paddingRight: 12 },
  appointment: { flexGrow: 1, flexBasis: 160 },
  status: { minWidth: 100 },
});
