import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import { BlobImage } from '@/components/console/BlobImage';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useReportPhoto } from '@/hooks/console/reports';

const KEY_OFFSETS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };
const PHOTO_HEIGHT_RATIO = 0.68;

interface PhotoViewerDialogProps {
  reportId: string;
  hashes: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewerDialog({
  reportId,
  hashes,
  index,
  onIndexChange,
  onClose,
}: PhotoViewerDialogProps) {
  const { height: windowHeight } = useWindowDimensions();
  const photo = useReportPhoto(reportId, hashes[index] ?? '', 'full');
  const title = `Photo ${index + 1} of ${hashes.length}`;
  const moveIndex = (offset: number) =>
    onIndexChange((index + offset + hashes.length) % hashes.length);

  const handleKeyDown = useEffectEvent(({ key }: KeyboardEvent) => {
    const offset = KEY_OFFSETS[key];
    if (offset !== undefined) {
      moveIndex(offset);
    }
  });
  useEffect(() => {
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);

  return (
    <Dialog
      title={title}
      width={1000}
      onClose={onClose}
      footer={
        hashes.length > 1 && (
          <>
            <Button
              label="Previous"
              variant="secondary"
              icon="arrow-left"
              onPress={() => moveIndex(-1)}
            />
            <Button
              label="Next"
              variant="secondary"
              icon="arrow-right"
              onPress={() => moveIndex(1)}
            />
          </>
        )
      }
    >
      <Column style={{ height: windowHeight * PHOTO_HEIGHT_RATIO }}>
        <QueryView query={photo}>
          {(blob) => <BlobImage blob={blob} label={title} fit="contain" />}
        </QueryView>
      </Column>
    </Dialog>
  );
}
