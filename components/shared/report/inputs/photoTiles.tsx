import type { Translator } from '@crewdocket/domain/i18n/translator';
import { LIMITS } from '@crewdocket/domain/limits';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { showToast } from '@/lib/toasts';

import { getFieldProps, type AnswerInputProps } from './answerInputProps';

export const PHOTO_TILE_SIZE = 83;

const PHOTO_SOURCES = [
  { source: 'camera', labelCode: 'answer.camera', icon: 'camera' },
  { source: 'gallery', labelCode: 'answer.gallery', icon: 'image' },
] as const;

export type PhotoSource = (typeof PHOTO_SOURCES)[number]['source'];

interface PhotoSourceTilesProps {
  isInvalid: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceTiles({ isInvalid, onSelect }: PhotoSourceTilesProps) {
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  const color = isInvalid ? 'danger' : 'link';
  return PHOTO_SOURCES.map(({ source, labelCode, icon }) => (
    <Touchable
      key={source}
      style={[styles.tile, isInvalid && styles.invalid]}
      onPress={() => onSelect(source)}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" weight="semibold" color={color}>
        {formatMessage(labelCode)}
      </AppText>
    </Touchable>
  ));
}

export function describePhotoCount(count: number, { formatMessage }: Translator): string {
  const max = LIMITS.photosPerField;
  return count === 0
    ? formatMessage('answer.photoLimit', { max })
    : formatMessage('answer.photosOfLimit', { count, max });
}

/** The empty photo field, for screens that have no camera or gallery. */
export function PhotoInputPreview(props: AnswerInputProps) {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  return (
    <Field {...getFieldProps(props)} hint={describePhotoCount(0, formatter)}>
      <Row>
        <PhotoSourceTiles
          isInvalid={false}
          onSelect={() => showToast(formatMessage('answer.photoPreview'))}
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
