import { getCheckTitle } from '@crewdocket/domain/rules/hours/checks';
import type { HoursCheck, HoursCheckList } from '@crewdocket/domain/schemas/hoursCheck';
import { useMutation } from '@tanstack/react-query';

import { ExpandableList } from '@/components/console/ExpandableList';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import type { HoursParams } from '@/hooks/console/useHoursParams';
import { describeCheck } from '@/lib/console/hours/checkText';
import { showErrorToast, showToast } from '@/lib/toasts';

import { useCheckActions, type CheckAction } from './useCheckActions';

const INITIAL_ROW_COUNT = 5;

interface CheckRowProps {
  check: HoursCheck;
  actions: CheckAction[];
  isFirst: boolean;
}

function CheckRow({ check, actions, isFirst }: CheckRowProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const settlement = useMutation({
    mutationFn: (settleCheck: () => Promise<unknown>) => settleCheck(),
    onSuccess: () => showToast('Hours saved'),
    onError: showErrorToast,
  });
  const title = getCheckTitle(check);

  return (
    <Row
      wrap
      role="group"
      aria-label={`${check.personName}: ${title}`}
      style={[styles.row, !isFirst && styles.divided]}
    >
      <Row gap={12} style={styles.description}>
        <Avatar name={check.personName} />
        <Column fill>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="label" color="muted">
            {describeCheck(check, formatter)}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap={4}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            small
            label={action.label}
            variant={index === 0 ? 'secondary' : 'plain'}
            disabled={settlement.isPending}
            style={styles.action}
            onPress={() =>
              'settleCheck' in action ? settlement.mutate(action.settleCheck) : action.openTarget()
            }
          />
        ))}
      </Row>
    </Row>
  );
}

export function ChecksCard({ checks, params }: { checks: HoursCheckList; params: HoursParams }) {
  const styles = useStyles();
  const listActions = useCheckActions(params);
  const { items, hasMore } = checks;

  return (
    <Card role="region" aria-label="To check" style={styles.card}>
      <Row wrap align="baseline">
        <AppText variant="subheading" headingLevel={2}>
          To check · {items.length.toLocaleString()}
          {hasMore && '+'}
        </AppText>
        <AppText variant="label" color="muted">
          Settle these before you pay.
        </AppText>
      </Row>
      <ExpandableList
        items={items}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(check, index) => (
          <CheckRow
            key={check.id}
            check={check}
            actions={listActions(check)}
            isFirst={index === 0}
          />
        )}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 2, paddingBottom: 8 },
  row: { paddingVertical: 9 },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  action: { flexShrink: 1 },
}));
