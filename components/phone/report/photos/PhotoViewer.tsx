import { useState } from 'react';

import { FullScreenModal } from '@/components/shared/report/FullScreenModal';
import { TopBarButton } from '@/components/shared/shell/TopBarButton';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import type { PhotoReference } from '@/hooks/phone/photos';

import { PhotoImage } from './PhotoImage';

/** Confirms in place, because iOS cannot dismiss a dialog and the modal beneath it at once. */
function RemovalButtons({ onRemove }: { onRemove: () => void }) {
  const { formatMessage } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {isConfirming && (
        <Button
          label={formatMessage('answer.confirmRemoval')}
          icon="trash-2"
          variant="danger"
          onPress={onRemove}
        />
      )}
      <Button
        label={isConfirming ? formatMessage('photo.keep') : formatMessage('photo.remove')}
        variant="translucent"
        onPress={() => setIsConfirming(!isConfirming)}
      />
    </>
  );
}

export interface PhotoViewerProps extends PhotoReference {
  title: string;
  onRemove?: (hash: string) => void;
  onClose: () => void;
}

export function PhotoViewer({ title, onRemove, onClose, ...photo }: PhotoViewerProps) {
  const { formatMessage } = useFormatter();
  function removePhoto(): void {
    onClose();
    onRemove?.(photo.hash);
  }

  return (
    <FullScreenModal
      title={title}
      actions={<TopBarButton icon="x" label={formatMessage('common.close')} onPress={onClose} />}
      onRequestClose={onClose}
    >
      <PhotoImage {...photo} size="full" />
      {onRemove && <RemovalButtons onRemove={removePhoto} />}
    </FullScreenModal>
  );
}
