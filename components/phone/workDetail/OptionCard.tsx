import type { PlainMessageCode } from '@crewdocket/domain/i18n/message';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ToggleBase } from '@/components/ui/ToggleBase';
import { RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

interface OptionCardProps {
  option: { labelCode: PlainMessageCode; hintCode: PlainMessageCode; icon: IconName };
  isSelected: boolean;
  onSelect: () => void;
  /** An input that belongs to the option. */
  children: ReactNode;
}

/** A large radio button. */
export function OptionCard({ option, isSelected, onSelect, children }: OptionCardProps) {
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <ToggleBase role="radio" checked={isSelected} style={styles.toggle} onPress={onSelect}>
        <Icon name={option.icon} size={20} color="link" />
        <Column fill>
          <AppText weight="semibold">{formatMessage(option.labelCode)}</AppText>
          <AppText variant="label" color="muted">
            {formatMessage(option.hintCode)}
          </AppText>
        </Column>
      </ToggleBase>
      {Boolean(children) && <View style={styles.input}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADII.card, borderWidth: 1, borderColor: colors.border },
  selectedCard: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.card,
  },
  input: { paddingHorizontal: 14, paddingBottom: 12 },
}));
