import type { Message } from '@crewdocket/domain/i18n/message';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import type { AgendaActivity, AgendaAppointment } from '@/lib/phone/agenda/overlay';
import { createErrorLogger } from '@/lib/phone/errorLog';
import { findHeldAction } from '@/lib/phone/outbox/heldEntries';
import {
  queueAlertsRead,
  queueSeenReceipt,
  queueWorkCommand,
} from '@/lib/phone/outbox/queueActions';

export function useAppointment(id: string): AgendaAppointment | undefined {
  return useStoredAgenda().appointments.find((appointment) => appointment.id === id);
}

export function useActivity(id: string): AgendaActivity | undefined {
  return useStoredAgenda().activities.find((activity) => activity.id === id);
}

/** Why the server refused the new appointment `id`, while it is held in the outbox. */
export function useRefusalMessage(id: string): Message | undefined {
  return useEngineState(({ actions }) => findHeldAction(actions, id)?.refusalMessage);
}

/** Each action resolves once it is stored in the outbox. */
export function useWorkActions() {
  const engine = useEngine();
  return useMemo(
    () => ({
      startAppointment: (id: string) => queueWorkCommand(engine, 'startAppointment', id),
      /** For acting on an item without opening it, which also means that the user has seen it. */
      acknowledgeItem: (item: AgendaAppointment | AgendaActivity) =>
        void Promise.all([queueSeenReceipt(engine, item), queueAlertsRead(engine, item.id)]).catch(
          createErrorLogger(engine.services, 'Mark as seen'),
        ),
      completeActivity: (id: string) => queueWorkCommand(engine, 'completeActivity', id),
    }),
    [engine],
  );
}

/** Tells the office that the user saw `item`, but only while its screen is really in view. */
export function useMarkSeen(item: AgendaAppointment | AgendaActivity | undefined): void {
  const engine = useEngine();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (item === undefined || !isFocused) {
      return undefined;
    }
    const { lifecycle } = engine.services;
    const markSeen = () =>
      void queueSeenReceipt(engine, item).catch(createErrorLogger(engine.services, 'Mark as seen'));
    if (lifecycle.isForeground()) {
      markSeen();
    }
    return lifecycle.onForeground(markSeen);
  }, [engine, item, isFocused]);
}
