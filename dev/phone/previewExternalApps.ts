import { showToast } from '@/lib/toasts';
import type { ExternalApps } from '@/services/phone/externalApps';

/** A browser has no map apps or dialler, so the preview displays the link that a phone opens. */
export const previewExternalApps: ExternalApps = {
  listMapApps: async () => ['google', 'waze'],
  openUrl: async (url) => showToast(`A phone opens ${url}`),
  copyText: (text) => navigator.clipboard.writeText(text),
};
