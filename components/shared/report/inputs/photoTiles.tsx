import { LIMITS } from '@crewdocket/domain/limits';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { showToast } from '@/lib/toasts';

import { getFieldProps, type AnswerInputProps } from './answerInputProps';

export const PHOTO_TILE_SIZE = 83;

const PHOTO_SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera' },
  { source: 'gallery', label: 'Gallery', icon: 'image' },
] as const;

export type PhotoSource = (typeof PHOTO_SOURCES)[number]['source'];

interface PhotoSourceTilesProps {
  isInvalid: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceTiles({ isInvalid, onSelect }: PhotoSourceTilesProps) {
  const styles = useStyles();
  const color = isInvalid ? 'danger' : 'link';
  return PHOTO_SOURCES.map(({ source, label, icon }) => (
    <Touchable
      key={source}
      style={[styles.tile, isInvalid && styles.invalid]}
      onPress={() => onSelect(source)}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  ));
}

export function describePhotoCount(photoCount: number): string {
  const limit = `${LIMITS.photosPerField} photos`;
  return photoCount === 0 ? `Up to ${limit}` : `${photoCount} of ${limit}`;
}

/** The empty photo field, for screens that have no camera or gallery. */
export function PhotoInputPreview(props: AnswerInputProps) {
  return (
    <Field {...getFieldProps(props)} hint={describePhotoCount(0)}>
      <Row>
        <PhotoSourceTiles
          isInvalid={false}
          onSelect={() => showToast('Your team adds photos here in the phone app')}
        />
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: {
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  invalid: { borderColor: tones.danger.text, backgroundColor: tones.danger.tint },
}));
