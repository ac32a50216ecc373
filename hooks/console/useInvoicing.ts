import { reportsApi } from '@crewdocket/domain/api/reports';
import { formatCount } from '@crewdocket/domain/format';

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
    const state = invoiced ? 'invoiced' : 'not invoiced';
    mutateAsync({ body: { selection: { ids }, invoiced } })
      .then(({ changedIds }) => {
        onMarked?.();
        if (changedIds.length === 0) {
          showToast(`Already marked as ${state}`);
          return;
        }
        showToast(`${formatCount(changedIds.length, 'report')} marked as ${state}`, {
          label: 'Undo',
          onPress: () => undoMarking(changedIds, invoiced),
        });
      })
      .catch(showErrorToast);
  }

  return { markReports, isPending };
}
