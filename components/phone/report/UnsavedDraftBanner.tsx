import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';

/** Stays on every screen until the engine's retries have written the draft. */
export function UnsavedDraftBanner() {
  const { formatMessage } = useFormatter();
  const hasUnsavedDraft = useEngineState(({ saveErrors }) => Object.keys(saveErrors).length > 0);

  return hasUnsavedDraft ? (
    <Banner fullWidth tone="danger" title={formatMessage('report.saveFailed')}>
      {formatMessage('report.saveFailedHelp')}
    </Banner>
  ) : null;
}
