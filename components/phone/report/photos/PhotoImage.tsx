import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PHOTO_TILE_SIZE } from '@/components/shared/report/inputs/photoTiles';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { BRAND, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhotoUri, type PhotoReference } from '@/hooks/phone/photos';

export function PhotoImage({ size, ...photo }: PhotoReference & { size: 'thumbnail' | 'full' }) {
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  const { data: uri, isPending } = usePhotoUri(photo, size);
  const isFull = size === 'full';

  return (
    <View style={styles[size]}>
      {isPending && (
        <ActivityIndicator aria-label={formatMessage('photo.loading')} color={BRAND.blue} />
      )}
      {!isPending && !uri && (
        <AppText variant="caption" color={isFull ? 'onBrand' : 'muted'} align="center">
          {formatMessage('photo.unavailable')}
        </AppText>
      )}
      {uri && (
        <Image
          accessibilityLabel={formatMessage('photo.description')}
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
  const { formatMessage } = useFormatter();
  return (
    <View style={useStyles().thumbnail}>
      <ActivityIndicator aria-label={formatMessage('photo.adding')} color={BRAND.blue} />
    </View>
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
