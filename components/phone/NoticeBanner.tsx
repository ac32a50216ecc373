import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useNotices } from '@/hooks/phone/alerts';

/** Shows the oldest notice about the user's own work, until they dismiss it. */
export function NoticeBanner() {
  const styles = useStyles();
  const { formatMessage, renderMessage } = useFormatter();
  const { notices, dismissNotice } = useNotices();
  const [notice] = notices;
  if (notice === undefined) {
    return null;
  }
  return (
    <Row key={notice.id} role="alert" gap={10} style={styles.banner}>
      <Icon name="alert-circle" color="danger" />
      {/* A notice can hold the only copy of pages of notes, so it scrolls and can be copied. */}
      <ScrollView tabIndex={0} style={styles.frame} contentContainerStyle={styles.message}>
        <AppText selectable variant="label" color="danger">
          {renderMessage(notice.message)}
        </AppText>
      </ScrollView>
      <IconButton
        icon="x"
        label={formatMessage('notice.dismiss')}
        color="danger"
        onPress={() => dismissNotice(notice.id)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: { paddingLeft: 16, paddingRight: 8, backgroundColor: tones.danger.tint },
  frame: { flex: 1, maxHeight: 150 },
  message: { paddingVertical: 10 },
}));
