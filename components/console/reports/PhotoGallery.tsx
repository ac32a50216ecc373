import type { Report } from '@crewdocket/domain/schemas/report';
import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import { View } from 'react-native';

import { BlobImage } from '@/components/console/BlobImage';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useReportPhoto } from '@/hooks/console/reports';

import { PhotoViewerDialog } from './PhotoViewerDialog';

interface ThumbnailProps {
  reportId: string;
  hash: string;
  label: string;
  onPress: () => void;
}

function Thumbnail({ reportId, hash, label, onPress }: ThumbnailProps) {
  const { data: thumbnail, isError } = useReportPhoto(reportId, hash, 'thumbnail');
  return (
    <Touchable aria-label={label} style={useStyles().tile} onPress={onPress}>
      <Icon name={isError ? 'cloud-off' : 'image'} size={20} />
      {thumbnail && <BlobImage blob={thumbnail} label="" fit="cover" />}
    </Touchable>
  );
}

/** The photos of one answer. */
export function PhotoGallery({ report, hashes }: { report: Report; hashes: string[] }) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number>();
  const [missingHashes, receivedHashes] = partition(
    hashes,
    (hash) => report.missingPhotos.includes(hash) || report.lostPhotos.includes(hash),
  );

  return (
    <Row wrap>
      {receivedHashes.map((hash, index) => (
        <Thumbnail
          key={hash}
          reportId={report.id}
          hash={hash}
          label={`View photo ${index + 1}`}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {missingHashes.map((hash) => (
        <View key={hash} style={styles.tile}>
          <Icon name={report.lostPhotos.includes(hash) ? 'x-circle' : 'clock'} size={20} />
          <AppText variant="caption" color="muted">
            {report.lostPhotos.includes(hash) ? 'Left out' : 'Not received'}
          </AppText>
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewerDialog
          reportId={report.id}
          hashes={receivedHashes}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    width: '31.5%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: colors.field,
  },
}));
