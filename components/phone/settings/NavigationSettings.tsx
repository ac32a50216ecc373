import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useInstalledMapApps } from '@/hooks/phone/externalApps';
import { useSettings } from '@/hooks/phone/settings';
import { findDefaultMapApp, MAP_APP_LABELS } from '@/lib/phone/agenda/externalLinks';
import { showErrorToast } from '@/lib/toasts';
import type { MapApp } from '@/services/phone/externalApps';

const ASK_OPTION = { value: 'ask', label: 'Ask every time' } as const;

function MapAppOptions({ installedApps }: { installedApps: readonly MapApp[] }) {
  const { settings, updateSettings } = useSettings();
  if (installedApps.length === 0) {
    return (
      <AppText color="muted">No map app is installed, so Navigate copies the address.</AppText>
    );
  }

  function selectOption(value: MapApp | 'ask'): void {
    updateSettings({ preferredMapApp: value === 'ask' ? null : value }).catch(showErrorToast);
  }

  const appOptions = installedApps.map((app) => ({ value: app, label: MAP_APP_LABELS[app] }));
  return (
    <RadioGroup<MapApp | 'ask'>
      label="Preferred navigation app"
      options={installedApps.length > 1 ? [ASK_OPTION, ...appOptions] : appOptions}
      value={findDefaultMapApp(installedApps, settings.preferredMapApp) ?? 'ask'}
      onChange={selectOption}
    />
  );
}

export function NavigationSettings() {
  return (
    <Card title="Navigation app">
      <QueryView query={useInstalledMapApps()}>
        {(installedApps) => <MapAppOptions installedApps={installedApps} />}
      </QueryView>
    </Card>
  );
}
