import { usePlannerParams } from './usePlannerParams';
import { useOpenWorkRequests } from './workRequests';
import { useBreakpoint } from '../../useBreakpoint';

/** "To schedule" is a tray beside the board, or a panel where there is no board to drop on. */
export function useTray() {
  const breakpoint = useBreakpoint();
  const { params, replaceParams, openPanel } = usePlannerParams();
  const requestCount = useOpenWorkRequests().data?.length ?? 0;
  const hasBoard = params.view !== 'list' && breakpoint !== 'narrow';
  const isOpenByDefault = requestCount > 0 && breakpoint === 'wide';

  return {
    title: requestCount === 0 ? 'To schedule' : `To schedule · ${requestCount}`,
    isOpen: hasBoard && (params.tray ?? isOpenByDefault),
    openTray: () => (hasBoard ? replaceParams({ tray: 'true' }) : openPanel({ request: 'list' })),
    closeTray: () => replaceParams({ tray: 'false' }),
  };
}
