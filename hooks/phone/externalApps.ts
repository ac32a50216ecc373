import type { PhoneNumber } from '@crewdocket/domain/rules/phoneNumbers';
import { useQuery } from '@tanstack/react-query';

import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { buildMapUrl, formatDestination, type Destination } from '@/lib/phone/agenda/externalLinks';
import { showErrorToast, showToast } from '@/lib/toasts';
import type { MapApp } from '@/services/phone/externalApps';

export function useInstalledMapApps() {
  const { externalApps } = usePhoneServices();
  return useQuery({ queryKey: ['installedMapApps'], queryFn: () => externalApps.listMapApps() });
}

/** Each action falls back to the clipboard when no app opens its link. */
export function useExternalActions() {
  const { formatMessage } = useFormatter();
  const { externalApps } = usePhoneServices();

  function copyWithMessage(text: string, message: string): void {
    externalApps.copyText(text).then(() => showToast(message), showErrorToast);
  }

  return {
    copyDestination: (destination: Destination): void =>
      copyWithMessage(formatDestination(destination), formatMessage('agenda.noMapApp')),

    openDirections: (app: MapApp, destination: Destination): void => {
      externalApps.openUrl(buildMapUrl(app, destination)).catch(() => {
        copyWithMessage(formatDestination(destination), formatMessage('agenda.mapAppFailed'));
      });
    },

    openLink: ({ url, text }: { url: string; text: string }): void => {
      externalApps.openUrl(url).catch(() => {
        copyWithMessage(text, formatMessage('work.linkFailed'));
      });
    },

    startCall: ({ dialString, text }: Pick<PhoneNumber, 'dialString' | 'text'>): void => {
      externalApps.openUrl(`tel:${dialString}`).catch(() => {
        copyWithMessage(text, formatMessage('work.callFailed'));
      });
    },
  };
}
