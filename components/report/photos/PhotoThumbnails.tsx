import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TopBarButton } from '@/components/shell/TopBarButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { BRAND, RADII } from '@/constants/theme';
import { usePhotoUri, type PhotoReference } from '@/hooks/phone/photos';

import { FullScreenModal } from '../FullScreenModal';
import { PHOTO_TILE_SIZE } from '../inputs/photoTiles';

const REMOVE_CONFIRMATION = {
  title: 'Remove this photo?',
  message: 'It will not be part of the report.',
  confirmLabel: 'Remove',
  destructive: true,
};

function Photo({ size, ...photo }: PhotoReference & { size: 'thumbnail' | 'full' }) {
  const styles = useStyles();
  const { data: uri, isPending } = usePhotoUri(photo, size);
  const isFull = size === 'full';

  return (
    <View style={styles[size]}>
      {isPending && <ActivityIndicator aria-label="Loading photo" color={BRAND.blue} />}
      {!isPending && !uri && (
        <AppText variant="caption" color={isFull ? 'onBrand' : 'muted'} align="center">
          Photo not available
        </AppText>
      )}
      {uri && (
        <Image
          accessibilityLabel="Report photo"
          source={{ uri }}
          // A disk cache would keep the photo after its owner has signed out.
          cachePolicy="memory"
          contentFit={isFull ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PendingThumbnail() {
  return (
    <View style={useStyles().thumbnail}>
      <ActivityIndicator aria-label="Adding photo" color={BRAND.blue} />
    </View>
  );
}

interface PhotoViewerProps extends PhotoReference {
  title: string;
  onRemove?: (hash: string) => void;
  onClose: () => void;
}

function PhotoViewer({ title, onRemove, onClose, ...photo }: PhotoViewerProps) {
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmRemoval(): Promise<void> {
    if (await confirm(REMOVE_CONFIRMATION)) {
      onClose();
      onRemove?.(photo.hash);
    }
  }

  return (
    <FullScreenModal
      title={title}
      actions={<TopBarButton icon="x" label="Close" onPress={onClose} />}
      onRequestClose={onClose}
    >
      <Photo {...photo} size="full" />
      {onRemove && (
        <Button
          label="Remove photo"
          icon="trash-2"
          variant="translucent"
          onPress={() => void confirmRemoval()}
        />
      )}
      {confirmDialog}
    </FullScreenModal>
  );
}

interface PhotoThumbnailsProps extends Pick<PhotoViewerProps, 'reportId' | 'onRemove'> {
  hashes: string[];
}

/** Tiles for a wrapping row. Each opens its photo on the full screen. */
export function PhotoThumbnails({ hashes, reportId, onRemove }: PhotoThumbnailsProps) {
  const [openHash, setOpenHash] = useState<string>();
  const getTitle = (hash: string) => `Photo ${hashes.indexOf(hash) + 1} of ${hashes.length}`;

  return (
    <>
      {hashes.map((hash) => (
        <Touchable key={hash} aria-label={getTitle(hash)} onPress={() => setOpenHash(hash)}>
          <Photo hash={hash} reportId={reportId} size="thumbnail" />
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

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: colors.field,
  },
  full: { flex: 1, justifyContent: 'center' },
}));
