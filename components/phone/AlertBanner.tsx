import type { SyncedAlert } from '@crewdocket/domain/schemas/alert';
import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useBannerAlerts } from '@/hooks/phone/alerts';
import { useOpenItem } from '@/hooks/phone/useOpenItem';
import { describeAlert, keepsDraft } from '@/lib/phone/alerts/alertText';

/** Announces the newest alert that arrived while the app was in front. */
export function AlertBanner() {
  const styles = useStyles();
  const router = useRouter();
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const openItem = useOpenItem();
  const { alerts, dismissBanner } = useBannerAlerts();
  const [newestAlert, ...otherAlerts] = alerts;
  const isDraftKept = useEngineState((state) => newestAlert && keepsDraft(newestAlert, state));
  if (newestAlert === undefined) {
    return null;
  }

  function openAlert(alert: SyncedAlert): void {
    const isInAgenda = alert.kind === 'assigned' || alert.kind === 'moved';
    dismissBanner();
    if (isInAgenda && otherAlerts.length === 0) {
      openItem(alert);
    } else {
      router.navigate('/alerts');
    }
  }

  const { title, body } = describeAlert(newestAlert, formatter, isDraftKept);
  return (
    <Row role="alert" aria-live="polite" gap={0} style={styles.banner}>
      <Touchable style={styles.message} onPress={() => openAlert(newestAlert)}>
        <Icon name="bell" color="info" />
        <Column fill>
          <AppText variant="label" weight="bold" color="info">
            {otherAlerts.length > 0
              ? formatMessage('alert.andMore', { title, count: otherAlerts.length })
              : title}
          </AppText>
          <AppText variant="label" color="info" numberOfLines={2}>
            {body}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="x"
        label={formatMessage('alert.dismiss')}
        color="info"
        onPress={dismissBanner}
      />
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: { paddingRight: 8, backgroundColor: tones.info.tint },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingVertical: 10,
  },
}));
