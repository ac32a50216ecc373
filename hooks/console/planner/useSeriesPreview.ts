import { seriesApi } from '@crewdocket/domain/api/series';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { seriesDraftSchema, type SeriesDraft } from '@crewdocket/domain/schemas/series';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { toRepeatRule } from '@/lib/console/planner/repeatForm';
import { parseSpan } from '@/lib/console/planner/workForm';

import { keepsStoredRule, type AppointmentFormState } from './useAppointmentForm';

/** What saving `form` would do to a series. `rule` is undefined unless it holds a valid series. */
export function useSeriesPreview(form: AppointmentFormState, record: Appointment | undefined) {
  const api = useApi();
  const { timeZone } = useAccount().company;
  const [start, end, assigneeIds, repeatValues, scope] = useWatch({
    control: form.control,
    name: ['startsAt', 'endsAt', 'assigneeIds', 'repeat', 'scope'],
  });
  const span = parseSpan(start, end, timeZone);
  const repeat = span && scope !== 'single' && toRepeatRule(repeatValues, start.date);
  const draft = seriesDraftSchema.safeParse({ ...span, assigneeIds, repeat }).data;
  const isRuleKept = keepsStoredRule(form);

  function fetchPreview(body: SeriesDraft, signal: AbortSignal) {
    if (record === undefined) {
      return api.request(seriesApi.preview, { body }, { signal });
    }
    const update = {
      ...body,
      revision: record.revision,
      assigneeIds: body.assigneeIds.length > 0 ? body.assigneeIds : undefined,
      repeat: isRuleKept ? undefined : body.repeat,
    };
    return api.request(
      seriesApi.previewFollowing,
      { params: { id: record.id }, body: update },
      { signal },
    );
  }

  const { data, error } = useQuery({
    queryKey: [seriesApi.preview.path, record?.id, draft, isRuleKept],
    queryFn: draft ? ({ signal }) => fetchPreview(draft, signal) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { rule: draft?.repeat, preview: draft && data, error };
}

export type SeriesPreviewState = ReturnType<typeof useSeriesPreview>;
