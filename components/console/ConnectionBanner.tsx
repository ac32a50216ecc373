import { Banner } from '@/components/ui/Banner';
import { useConnectionState } from '@/hooks/console/liveUpdates';

export function ConnectionBanner() {
  const { isServerReachable } = useConnectionState();
  if (isServerReachable) {
    return null;
  }

  return (
    <Banner fullWidth icon="wifi-off" title="No connection to the server.">
      What you see may be out of date. It will catch up by itself.
    </Banner>
  );
}
