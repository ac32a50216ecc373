import { formatCount } from '@crewdocket/domain/format';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { OverwriteQuestion } from '@/hooks/console/planner/useSeriesUpdate';

export function OverwriteDialog({ ownChangeCount, answer }: OverwriteQuestion) {
  return (
    <Dialog
      title={`${formatCount(ownChangeCount, 'later visit was', 'later visits were')} changed separately`}
      onClose={() => answer(undefined)}
      footer={
        <>
          <Button label="Overwrite" variant="danger" onPress={() => answer(true)} />
          <Button label="Keep those changes" onPress={() => answer(false)} />
        </>
      }
    >
      <AppText color="muted">
        Your edit touches something that was arranged for a single visit. Keep that arrangement, or
        overwrite it so that every visit follows the series.
      </AppText>
    </Dialog>
  );
}
