import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useNotices } from '@/hooks/phone/alerts';

/** Shows the oldest notice about the user's own work, until they dismiss it. */
export function NoticeBanner() {
  const { formatMessage, renderMessage } = useFormatter();
  const { notices, dismissNotice } = useNotices();
  const [notice] = notices;
  if (notice === undefined) {
    return null;
  }
  return (
    <Banner
      fullWidth
      tone="danger"
      action={{ label: formatMessage('notice.dismiss'), onPress: () => dismissNotice(notice.id) }}
    >
      {renderMessage(notice.message)}
    </Banner>
  );
}
