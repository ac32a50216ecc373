import type { PlainMessageCode } from '@crewdocket/domain/i18n/message';
import type { DerivedEntry } from '@crewdocket/domain/rules/hours/derivedEntry';
import { formatHours, getSubjectText } from '@crewdocket/domain/rules/hours/entryText';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { TimeKind } from '@crewdocket/domain/schemas/clockFact';
import { Fragment, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { formatDayTitle } from '@/lib/phone/agenda/agendaPeriod';
import { sumCountedMinutes, type DayEntry, type HoursDay } from '@/lib/phone/hours/weekHours';

const KIND_ICONS: Record<TimeKind, IconName> = { work: 'tool', travel: 'truck', other: 'clock' };

const STATE_REMARKS: Partial<Record<DerivedEntry['state'], PlainMessageCode>> = {
  running: 'hours.runningRemark',
  unconfirmed: 'hours.unconfirmedRemark',
  proposed: 'hours.proposedRemark',
  deleted: 'hours.deletedRemark',
};

/** A wide button moves below the text instead of breaking its words. */
const TEXT_COLUMN_STYLE = { flexGrow: 1, flexShrink: 1, flexBasis: 160 };

interface HoursRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  remark?: string;
  children: ReactNode;
}

function HoursRow({ icon, title, subtitle, remark, children }: HoursRowProps) {
  return (
    <Row wrap gap={12} justify="flex-end">
      <Icon name={icon} size={18} color="link" />
      <Column style={TEXT_COLUMN_STYLE}>
        <AppText weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="label" color="muted">
          {subtitle}
        </AppText>
        {remark !== undefined && (
          <AppText variant="caption" color="warning">
            {remark}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

function getRemark({ state, origin, correctedAt }: DerivedEntry): PlainMessageCode | undefined {
  const isSetByOffice = correctedAt !== null && origin !== 'phone';
  return STATE_REMARKS[state] ?? (isSetByOffice ? 'hours.correctedRemark' : undefined);
}

function EntryRow({ entry, minutes }: DayEntry) {
  const { formatInstant, formatTimeSpan, formatMessage, renderMessage } = useFormatter();
  const { startedAt, stoppedAt, client, kind, state } = entry;
  const remarkCode = getRemark(entry);
  const times =
    stoppedAt === null
      ? formatMessage('hours.since', { time: formatInstant(startedAt, 'time') })
      : formatTimeSpan(startedAt, stoppedAt, { showDay: false });

  return (
    <HoursRow
      icon={KIND_ICONS[kind]}
      title={renderMessage(getSubjectText(entry))}
      subtitle={[times, client].filter(Boolean).join(' · ')}
      remark={remarkCode && formatMessage(remarkCode)}
    >
      <AppText weight="semibold" color={state === 'counted' ? 'text' : 'muted'}>
        {state === 'counted' ? formatHours(minutes) : `(${formatHours(minutes)})`}
      </AppText>
    </HoursRow>
  );
}

interface HoursDayCardProps {
  day: HoursDay;
  now: Date;
  onAddTime: (appointment: Appointment) => void;
}

export function HoursDayCard({ day, now, onAddTime }: HoursDayCardProps) {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const rows = [
    ...day.appointmentsWithoutHours.map((appointment) => (
      <HoursRow
        key={appointment.id}
        icon="alert-circle"
        title={appointment.title}
        subtitle={formatMessage('hours.doneWithoutHours')}
      >
        <Button
          small
          label={formatMessage('hours.add')}
          variant="secondary"
          onPress={() => onAddTime(appointment)}
        />
      </HoursRow>
    )),
    ...day.entries.map((dayEntry) => <EntryRow key={dayEntry.entry.id} {...dayEntry} />),
  ];

  return (
    <Column gap={8}>
      <Row justify="space-between">
        <SectionTitle>{formatDayTitle(day.date, now, formatter)}</SectionTitle>
        <AppText weight="bold">{formatHours(sumCountedMinutes(day.entries))}</AppText>
      </Row>
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
