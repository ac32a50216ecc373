import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useFormatter } from '@/contexts/FormatterContext';
import { useInstalledMapApps } from '@/hooks/phone/externalApps';
import { useSettings } from '@/hooks/phone/settings';
import { findDefaultMapApp, MAP_APP_LABELS } from '@/lib/phone/agenda/externalLinks';
import { showErrorToast } from '@/lib/toasts';
import type { MapApp } from '@/services/phone/externalApps';

function MapAppOptions({ installedApps }: { installedApps: readonly MapApp[] }) {
  const { formatMessage } = useFormatter();
  const { settings, updateSettings } = useSettings();
  if (installedApps.length === 0) {
    return <AppText color="muted">{formatMessage('settings.noMapApp')}</AppText>;
  }

  function selectOption(value: MapApp | 'ask'): void {
    updateSettings({ preferredMapApp: value === 'ask' ? null : value }).catch(showErrorToast);
  }

  const askOption = { value: 'ask', label: formatMessage('settings.askEveryTime') } as const;
  const appOptions = installedApps.map((app) => ({
    value: app,
    label: formatMessage(MAP_APP_LABELS[app]),
  }));
  return (
    <RadioGroup<MapApp | 'ask'>
      label={formatMessage('settings.preferredMapApp')}
      options={installedApps.length > 1 ? [askOption, ...appOptions] : appOptions}
      value={findDefaultMapApp(installedApps, settings.preferredMapApp) ?? 'ask'}
      onChange={selectOption}
    />
  );
}

export function NavigationSettings() {
  const { formatMessage } = useFormatter();
  return (
    <Card title={formatMessage('settings.mapApp')}>
      <QueryView query={useInstalledMapApps()}>
        {(installedApps) => <MapAppOptions installedApps={installedApps} />}
      </QueryView>
    </Card>
  );
}
