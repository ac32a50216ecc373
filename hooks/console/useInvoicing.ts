import { reportsApi } from '@crewdocket/domain/api/reports';

import { describeMarking } from '@/lib/console/reportSelection';
import { showErrorToast, showToast } from '@/lib/toasts';

import { useApiMutation } from '../useApiMutation';

/** Marks reports as invoiced or not, and acknowledges it with a toast that offers Undo. */
export function useInvoicing(onMarked?: () => void) {
  const { mutateAsync, isPending } = useApiMutation(reportsApi.setInvoiced, {
    changes: ['report'],
  });

  function undoMarking(ids: string[], invoiced: boolean): void {
    mutateAsync({ body: { selection: { ids }, invoiced: !invoiced } })
      .then(() => showToast('Change undone'))
      .catch(showErrorToast);
  }

  function markReports(ids: string[], invoiced: boolean): void {
    mutateAsync({ body: { selection: { ids }, invoiced } })
      .then(({ changedIds }) => {
        const undoAction = { label: 'Undo', onPress: () => undoMarking(changedIds, invoiced) };
        onMarked?.();
        showToast(
          describeMarking({ selectedCount: ids.length, changedCount: changedIds.length, invoiced }),
          changedIds.length > 0 ? undoAction : undefined,
        );
      })
      .catch(showErrorToast);
  }

  return { markReports, isPending };
}
