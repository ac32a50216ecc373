import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useExternalActions } from '@/hooks/phone/externalApps';
import { useSettings } from '@/hooks/phone/settings';
import {
  findDefaultMapApp,
  formatDestination,
  type Destination,
} from '@/lib/phone/agenda/externalLinks';
import { showErrorToast } from '@/lib/toasts';
import type { MapApp } from '@/services/phone/externalApps';

import { MapAppChooser } from './MapAppChooser';

interface NavigateButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  destination: Destination;
  /** Called in addition to the navigation. */
  onPress?: () => void;
}

/** Draws nothing when `destination` has neither an address nor coordinates. */
export function NavigateButton({ destination, onPress, ...buttonProps }: NavigateButtonProps) {
  const { formatMessage } = useFormatter();
  const { externalApps } = usePhoneServices();
  const { settings } = useSettings();
  const { openDirections, copyDestination } = useExternalActions();
  const [offeredApps, setOfferedApps] = useState<MapApp[]>();

  async function startNavigation(): Promise<void> {
    onPress?.();
    const installedApps = await externalApps.listMapApps();
    const defaultApp = findDefaultMapApp(installedApps, settings.preferredMapApp);
    if (defaultApp) {
      openDirections(defaultApp, destination);
    } else if (installedApps.length === 0) {
      copyDestination(destination);
    } else {
      setOfferedApps(installedApps);
    }
  }

  if (formatDestination(destination) === '') {
    return null;
  }
  return (
    <>
      <Button
        label={formatMessage('agenda.navigate')}
        icon="navigation"
        onPress={() => void startNavigation().catch(showErrorToast)}
        {...buttonProps}
      />
      {offeredApps && (
        <MapAppChooser
          apps={offeredApps}
          destinationText={formatDestination(destination)}
          onChoose={(app) => openDirections(app, destination)}
          onClose={() => setOfferedApps(undefined)}
        />
      )}
    </>
  );
}
