import { seriesApi } from '@crewdocket/domain/api/series';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { SeriesUpdate } from '@crewdocket/domain/schemas/series';
import { useState } from 'react';

import { useApi } from '@/contexts/ApiContext';

import { useUpdateFollowing } from './workMutations';

export interface OverwriteQuestion {
  ownChangeCount: number;
  /** Call with undefined to save nothing. */
  answer: (overwrite: boolean | undefined) => void;
}

/** Edits an appointment and the following ones, after asking about those with own changes. */
export function useSeriesUpdate() {
  const api = useApi();
  const updateFollowing = useUpdateFollowing();
  const [overwriteQuestion, setOverwriteQuestion] = useState<OverwriteQuestion>();

  async function askToOverwrite(ownChangeCount: number): Promise<boolean | undefined> {
    const overwrite = await new Promise<boolean | undefined>((answer) =>
      setOverwriteQuestion({ ownChangeCount, answer }),
    );
    setOverwriteQuestion(undefined);
    return overwrite;
  }

  /** Resolves with undefined if the manager goes back to the form. */
  async function updateSeries(id: string, body: SeriesUpdate): Promise<Appointment | undefined> {
    const params = { id };
    const { ownChangeCount } = await api.request(seriesApi.previewFollowing, { params, body });
    const overwrite = ownChangeCount > 0 && (await askToOverwrite(ownChangeCount));
    if (overwrite === undefined) {
      return undefined;
    }
    const result = await updateFollowing.mutateAsync({
      params,
      body: { ...body, overwrite },
    });
    return result.appointment;
  }

  return { updateSeries, overwriteQuestion };
}
