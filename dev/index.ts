// Development entry point for a phone: the real services, plus the hub-fed PushChannel.
import '@expo/metro-runtime';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { startApp } from '@/components/shared/shell/AppRoot';
import { LanguageProvider } from '@/contexts/phone/LanguageContext';
import { runBackgroundSync } from '@/lib/phone/sync/backgroundSync';
import { getBuildSettings } from '@/services/implementations/phone/buildSettings';
import { createPhoneServices } from '@/services/implementations/phone/createPhoneServices';
import { defineBackgroundTask } from '@/services/implementations/phone/expoBackgroundTask';

import { addHubPushChannel } from './phone/hubPushChannel';

const phoneRoutes = require.context('../app', true, /^\.\/(?!console\/).*\.tsx$/);
const phone = addHubPushChannel(createPhoneServices(getBuildSettings()));

void preventAutoHideAsync();
defineBackgroundTask(() => runBackgroundSync(phone));
startApp(phoneRoutes, { storage: phone.storage, phone }, LanguageProvider);
