import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useSettings } from '@/hooks/phone/settings';
import { MAP_APP_LABELS } from '@/lib/phone/agenda/externalLinks';
import { showErrorToast } from '@/lib/toasts';
import type { MapApp } from '@/services/phone/externalApps';

import { IconLine } from './cardParts';

interface MapAppChooserProps {
  apps: readonly MapApp[];
  destinationText: string;
  onChoose: (app: MapApp) => void;
  onClose: () => void;
}

export function MapAppChooser({ apps, destinationText, onChoose, onClose }: MapAppChooserProps) {
  const { formatMessage } = useFormatter();
  const { updateSettings } = useSettings();
  const [shouldRemember, setShouldRemember] = useState(false);

  function chooseApp(app: MapApp): void {
    if (shouldRemember) {
      updateSettings({ preferredMapApp: app }).catch(showErrorToast);
    }
    onClose();
    onChoose(app);
  }

  return (
    <BottomSheet title={formatMessage('agenda.navigateWith')} onClose={onClose}>
      <IconLine icon="map-pin" parts={[destinationText]} />
      <Column gap={8}>
        <Checkbox
          label={formatMessage('agenda.rememberMapApp')}
          value={shouldRemember}
          onChange={setShouldRemember}
        />
        {apps.map((app) => (
          <Button
            key={app}
            label={formatMessage(MAP_APP_LABELS[app])}
            icon="navigation"
            variant="secondary"
            onPress={() => chooseApp(app)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
