import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { BRAND } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';

/** The product and company names, and a card with the user and the hub's connection state. */
export function MenuHeader({ isLive }: { isLive: boolean }) {
  const { formatMessage } = useFormatter();
  const { user, company } = useAccount();
  const statusColor = isLive ? 'onBrandSuccess' : 'gold';

  return (
    <Column gap={16}>
      <Column gap={4} style={styles.brand}>
        <Row>
          <Icon name="clipboard" size={20} color="gold" />
          <AppText variant="subheading" color="onBrand" style={styles.productName}>
            Crewdocket
          </AppText>
        </Row>
        <AppText variant="caption" color="onBrandMuted" numberOfLines={2}>
          {company.name}
        </AppText>
      </Column>
      <Row style={styles.userCard}>
        <Avatar name={user.displayName} />
        <Column fill>
          <AppText weight="bold" color="onBrand" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="onBrandMuted" numberOfLines={1}>
            {user.role === 'manager' ? formatMessage('account.manager') : user.username}
          </AppText>
        </Column>
        <Row role="status" gap={4}>
          <View style={[styles.statusDot, { backgroundColor: BRAND[statusColor] }]} />
          <AppText variant="caption" color={statusColor}>
            {isLive ? formatMessage('common.live') : formatMessage('common.notLive')}
          </AppText>
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: 6 },
  productName: { textTransform: 'uppercase', letterSpacing: 0.5 },
  userCard: { padding: 10, borderRadius: 8, borderWidth: 1, borderColor: BRAND.overlayBorder },
  statusDot: { width: 8, height: 8, borderRadius: 4 },
});
