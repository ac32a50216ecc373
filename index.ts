// Release entry point of the phone app.
import '@expo/metro-runtime';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { startApp } from '@/components/shared/shell/AppRoot';
import { LanguageProvider } from '@/contexts/phone/LanguageContext';
import { runBackgroundSync } from '@/lib/phone/sync/backgroundSync';
import { getBuildSettings } from '@/services/implementations/phone/buildSettings';
import { createPhoneServices } from '@/services/implementations/phone/createPhoneServices';
import { defineBackgroundTask } from '@/services/implementations/phone/expoBackgroundTask';

const phoneRoutes = require.context('./app', true, /^\.\/(?!console\/).*\.tsx$/);
const phone = createPhoneServices(getBuildSettings());

void preventAutoHideAsync();
defineBackgroundTask(() => runBackgroundSync(phone));
startApp(phoneRoutes, { storage: phone.storage, phone }, LanguageProvider);
