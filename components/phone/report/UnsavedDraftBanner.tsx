import { Banner } from '@/components/ui/Banner';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';

/** Stays on every screen until the engine's retries have written the draft. */
export function UnsavedDraftBanner() {
  const hasUnsavedDraft = useEngineState(({ saveErrors }) => Object.keys(saveErrors).length > 0);

  return hasUnsavedDraft ? (
    <Banner fullWidth tone="danger" title="Could not save on this phone.">
      Free some storage space, and keep the app open until your draft is saved.
    </Banner>
  ) : null;
}
