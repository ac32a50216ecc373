import { formatCount } from '@crewdocket/domain/format';
import type { Cover } from '@crewdocket/domain/schemas/cover';
import type { UseQueryResult } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';

import { ExpandableList } from '@/components/console/ExpandableList';
import { SidePanel } from '@/components/console/SidePanel';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { SelectField } from '@/components/ui/SelectField';
import { EmptyView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useBulkChange } from '@/hooks/console/planner/useBulkChange';
import { useUsers } from '@/hooks/console/users';
import {
  buildCoverChange,
  canTakeOver,
  formatDecisionCount,
  getProposedChoice,
  KEEP,
  listActionOptions,
} from '@/lib/console/planner/coverChoices';
import { listPersonOptions } from '@/lib/console/planner/workForm';
import { showErrorToast } from '@/lib/toasts';

import { CoverRow } from './CoverRow';

const INITIAL_ROW_COUNT = 50;

interface CoverPanelProps {
  title: string;
  subtitle: string;
  /** The person who is away or has left. Null for a closure. */
  absentId: string | null;
  query: UseQueryResult<Cover>;
  onClose: () => void;
}

/** One choice for each affected item, preset to the server's proposal, and one button for all. */
export function CoverPanel({ title, subtitle, absentId, query, onClose }: CoverPanelProps) {
  const formatter = useFormatter();
  const { timeZone } = useAccount().company;
  const { data: users = [] } = useUsers();
  const { applyChange, isPending } = useBulkChange();
  const [choices, setChoices] = useState<Record<string, string>>({});
  const { items = [], hasMore = false, nextOpenDate = null } = query.data ?? {};
  const context = { absentId, nextOpenDate, users, timeZone, formatter };
  const decisions = items.map((item) => ({
    item,
    choice: choices[item.work.id] ?? getProposedChoice(item),
  }));
  const changes = decisions.filter(({ choice }) => choice !== KEEP);
  const personOptions =
    absentId === null ? [] : listPersonOptions(users).filter(({ value }) => value !== absentId);
  const actionOptions = uniqBy(
    items.flatMap((item) => listActionOptions(item, context)),
    ({ value }) => value,
  );

  function chooseForAll(choice: string): void {
    const eligibleItems = items.filter((item) =>
      [...personOptions, ...listActionOptions(item, context)].some(({ value }) => value === choice),
    );
    const entries = eligibleItems.map(
      (item) => [item.work.id, canTakeOver(item, choice) ? choice : 'remove'] as const,
    );
    setChoices({ ...choices, ...Object.fromEntries(entries) });
  }

  async function applyChoices(): Promise<void> {
    const isCancellation = changes.every(({ choice }) => choice === 'cancel');
    await applyChange(buildCoverChange(changes, context), isCancellation ? 'cancelled' : 'changed');
    if (!hasMore && changes.length === items.length) {
      onClose();
    }
  }

  function renderItems() {
    if (items.length === 0) {
      return <EmptyView icon="check-circle" title="No work is affected" message={`${subtitle}.`} />;
    }
    return (
      <>
        <AppText color="muted">
          {subtitle}. {formatDecisionCount(decisions)} to decide on.
        </AppText>
        {hasMore && <Banner tone="info">More work follows once these are applied.</Banner>}
        {items.length > 1 && (
          <SelectField
            hideLabel
            label="One choice for all"
            emptyLabel="One choice for all…"
            options={[...personOptions, ...actionOptions]}
            value=""
            onChange={chooseForAll}
          />
        )}
        <ExpandableList
          items={decisions}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={(decision) => (
            <CoverRow
              key={decision.item.work.id}
              {...{ decision, decisions, context }}
              onChange={(choice) => setChoices({ ...choices, [decision.item.work.id]: choice })}
            />
          )}
        />
      </>
    );
  }

  const footer = (
    <>
      <Button
        label={items.length > 0 ? 'Decide later' : 'Done'}
        variant="secondary"
        onPress={onClose}
      />
      {changes.length > 0 && (
        <Button
          label={`Apply ${formatCount(changes.length, 'change')}`}
          loading={isPending}
          onPress={() => void applyChoices().catch(showErrorToast)}
        />
      )}
    </>
  );

  return (
    <SidePanel title={title} footer={footer} onClose={onClose}>
      <QueryView query={query}>{renderItems}</QueryView>
    </SidePanel>
  );
}
