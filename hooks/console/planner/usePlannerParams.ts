import { getScheduledAt, isInRange } from '@crewdocket/domain/rules/workStatus';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';

import { useAccount } from '@/contexts/AccountContext';
import { getPeriodRange } from '@/lib/console/planner/boardPeriod';
import {
  CLOSED_PANEL_PARAMS,
  plannerParamsSchema,
  type PanelMode,
  type PlannerParamName,
} from '@/lib/console/planner/plannerParams';
import { getItemType, type WorkItem } from '@/lib/console/planner/workItem';

import { useCurrentTime } from '../../useCurrentTime';
import { useUrlParams } from '../useUrlParams';

/** The planner's view, filters and open panel, all of which live in the URL. */
export function usePlannerParams() {
  const { timeZone, weekStartsOn } = useAccount().company;
  const today = toCalendarDate(useCurrentTime(), timeZone);
  const { params: rawParams, pushParams, replaceParams } = useUrlParams<PlannerParamName>();
  const { date = today, ...params } = plannerParamsSchema.parse(rawParams);
  const { appointment, activity, request, mode, personId, startsAt, clientId, projectId } = params;

  const openPanel: typeof pushParams = (update) =>
    pushParams({ ...CLOSED_PANEL_PARAMS, ...update });
  const getItemDate = (item: WorkItem) => toCalendarDate(getScheduledAt(item), timeZone);

  return {
    params: { ...params, date },
    /** Differs between panels that open with different content. */
    panelKey: [
      appointment,
      activity,
      request,
      mode,
      personId,
      startsAt,
      clientId,
      projectId,
    ].join(),
    pushParams,
    replaceParams,
    openPanel,
    closePanel: () => pushParams(CLOSED_PANEL_PARAMS),
    openItem: (item: WorkItem, panelMode?: PanelMode) =>
      openPanel({ [getItemType(item)]: item.id, mode: panelMode }),

    /** For a link that names an item but no date: turns the board to the item, unless it is there. */
    revealItem: (item: WorkItem) => {
      const { view } = params;
      const isOffBoard =
        view !== 'list' && !isInRange(item, getPeriodRange({ view, date, weekStartsOn }, timeZone));
      if (rawParams.date === undefined && isOffBoard) {
        replaceParams({ date: getItemDate(item) });
      }
    },
    /** Turns the board to `item`. An edit returns to its details, and a new item closes the panel. */
    showSavedItem: (item: WorkItem) => {
      const details = mode === 'edit' && { [getItemType(item)]: item.id };
      replaceParams({ ...CLOSED_PANEL_PARAMS, ...details, date: getItemDate(item) });
    },
  };
}
