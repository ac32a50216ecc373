import { useState } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';

interface PhotoThumbnailsProps extends Pick<PhotoViewerProps, 'reportId' | 'onRemove'> {
  hashes: string[];
}

/** Tiles for a wrapping row. Each opens its photo on the full screen. */
export function PhotoThumbnails({ hashes, reportId, onRemove }: PhotoThumbnailsProps) {
  const { formatMessage } = useFormatter();
  const [openHash, setOpenHash] = useState<string>();
  const getTitle = (hash: string) =>
    formatMessage('photo.position', { position: hashes.indexOf(hash) + 1, count: hashes.length });

  return (
    <>
      {hashes.map((hash) => (
        <Touchable key={hash} aria-label={getTitle(hash)} onPress={() => setOpenHash(hash)}>
          <PhotoImage hash={hash} reportId={reportId} size="thumbnail" />
        </Touchable>
      ))}
      {openHash !== undefined && (
        <PhotoViewer
          title={getTitle(openHash)}
          hash={openHash}
          reportId={reportId}
          onRemove={onRemove}
          onClose={() => setOpenHash(undefined)}
        />
      )}
    </>
  );
}
