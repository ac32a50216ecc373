import { remove } from 'es-toolkit';

import { mergeAlerts } from './alerts';
import { recordChange, type Change } from '../changes/recordChange';
import type { WriteContext } from '../context';

/** Records the changes of one request, with one alert for each person concerned. */
export async function recordWorkChanges(context: WriteContext, changes: Change[]): Promise<void> {
  const pendingAlerts = mergeAlerts(changes.flatMap(({ alerts = [] }) => alerts));
  for (const change of changes.filter(({ recordIds }) => recordIds.length > 0)) {
    const alerts = remove(pendingAlerts, ({ itemId }) => change.recordIds.includes(itemId));
    await recordChange(context, { ...change, alerts });
  }
}
