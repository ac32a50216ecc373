import { formatCount } from '@crewdocket/domain/format';
import type { ClientImport } from '@crewdocket/domain/schemas/clientImport';
import type { MatchReason } from '@crewdocket/domain/schemas/clientLinks';

const REASON_LABELS: Record<MatchReason, string> = {
  name: 'a similar name',
  phone: 'the same phone number',
  email: 'the same e-mail address',
  address: 'the same address',
};

export function describeMatchReasons(reasons: MatchReason[]): string {
  return new Intl.ListFormat('en-GB').format(reasons.map((reason) => REASON_LABELS[reason]));
}

export function describeImportOutcome({ addedCount, removedCount }: ClientImport): string {
  if (removedCount === null) {
    return `${formatCount(addedCount, 'client')} added`;
  }
  const removal = `Undone: ${formatCount(removedCount, 'client')} removed`;
  const keptCount = addedCount - removedCount;
  return keptCount === 0 ? removal : `${removal}, ${keptCount} used or changed since`;
}
