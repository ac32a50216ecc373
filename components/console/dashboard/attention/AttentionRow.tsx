import { useRouter, type Href } from 'expo-router';
import { useId } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { RADII, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';
import type { Reminder } from '@/lib/console/dashboard/messages';

type AttentionAction = { label: string } & ({ href: Href } | { onPress: () => void });

export interface AttentionItem extends Reminder {
  /** Unique among the items of one kind. */
  id: string;
  icon: IconName;
  tone: Tone;
  actions: AttentionAction[];
}

export function AttentionRow({ item }: { item: AttentionItem }) {
  const { icon, tone, subject, detail, actions } = item;
  const styles = useStyles();
  const router = useRouter();
  const textId = useId();
  const { tones } = useAppTheme();

  return (
    <Row role="listitem" gap={12} style={styles.row}>
      <View style={[styles.iconFrame, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} color={tone} />
      </View>
      <Row fill wrap>
        <AppText id={textId} style={styles.text}>
          <AppText weight="semibold">{subject}</AppText> {detail}
        </AppText>
        {actions.map((action) => (
          <Button
            key={action.label}
            small
            label={action.label}
            variant="secondary"
            aria-describedby={textId}
            style={styles.action}
            onPress={'href' in action ? () => router.push(action.href) : action.onPress}
          />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: 7, borderTopWidth: 1, borderColor: colors.border },
  iconFrame: { padding: 8, borderRadius: RADII.chip },
  text: { flexGrow: 1, flexBasis: 170 },
  action: { minWidth: 88 },
}));
