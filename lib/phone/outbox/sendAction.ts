import { COLLECTION_NAMES, type CollectionName } from '@crewdocket/domain/collections';

import {
  applyActions,
  commandSchema,
  getDefinition,
  getInvocation,
  type OutboxAction,
} from '../commands/commands';
import { getTimestamp, saveReplica, type EngineContext } from '../engineContext';
import { addNotice } from '../notices';
import { removeAction, replaceAction } from './actionRecords';
import { catchRefusal } from './refusal';
import { explainError } from '../../errorMessages';
import { putPredictedRecords, type Replica } from '../replica/replica';

/** Keeps the effect of `action` visible between leaving the outbox and the next download. */
async function applyToReplicas(context: EngineContext, action: OutboxAction): Promise<void> {
  function applyToCollection<Name extends CollectionName>(replica: Replica, name: Name): Replica {
    const records = applyActions(name, replica.records[name], [action], context.userId);
    return records === replica.records[name]
      ? replica
      : putPredictedRecords(replica, name, records);
  }

  context.store.setState(({ replica, browsedReplica }) => ({
    replica: COLLECTION_NAMES.reduce(applyToCollection, replica),
    // Without a range, no download would ever correct a record that the action adds.
    browsedReplica: browsedReplica.coverage
      ? COLLECTION_NAMES.reduce(applyToCollection, browsedReplica)
      : browsedReplica,
  }));
  await saveReplica(context);
}

/** Resolves once the server has accepted or refused `action`. Rejects when it must be retried. */
export async function sendAction(context: EngineContext, action: OutboxAction): Promise<void> {
  const { isReceipt, sendRequest, resolveRefusal } = getDefinition(action.command);
  const invocation = getInvocation(action, context.userId);
  const { refusal } = await catchRefusal(context, sendRequest(context.api, invocation));
  const outcome = refusal && resolveRefusal(refusal, invocation);

  if (outcome === undefined || outcome.type === 'ignore') {
    await applyToReplicas(context, action);
    return isReceipt || refusal
      ? removeAction(context, action)
      : replaceAction(context, { ...action, acknowledgedAt: getTimestamp(context) });
  }
  if (outcome.type === 'hold') {
    return replaceAction(context, { ...action, refusalMessage: explainError(refusal) });
  }
  await addNotice(context, outcome.notice.id, outcome.notice.message);
  switch (outcome.type) {
    case 'undo':
      return removeAction(context, action);
    case 'replace': {
      const replacement = { ...action, command: commandSchema.parse(outcome.command) };
      await replaceAction(context, replacement);
      return sendAction(context, replacement);
    }
  }
}
