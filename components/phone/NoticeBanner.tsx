import { Banner } from '@/components/ui/Banner';
import { useNotices } from '@/hooks/phone/alerts';

/** Shows the oldest notice about the user's own work, until they dismiss it. */
export function NoticeBanner() {
  const { notices, dismissNotice } = useNotices();
  const [notice] = notices;
  if (notice === undefined) {
    return null;
  }
  return (
    <Banner
      fullWidth
      tone="danger"
      action={{ label: 'Dismiss', onPress: () => dismissNotice(notice.id) }}
    >
      {notice.message}
    </Banner>
  );
}
