// Release entry point of the phone app.
import '@expo/metro-runtime';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { startApp } from '@/components/shared/shell/AppRoot';
import { runBackgroundSync } from '@/lib/phone/sync/backgroundSync';
import { createPhoneServices } from '@/services/implementations/phone/createPhoneServices';
import { defineBackgroundTask } from '@/services/implementations/phone/expoBackgroundTask';
import { getServerUrl } from '@/services/implementations/phone/serverUrl';

const phoneRoutes = require.context('./app', true, /^\.\/(?!console\/).*\.tsx$/);
const phone = createPhoneServices(getServerUrl());

void preventAutoHideAsync();
defineBackgroundTask(() => runBackgroundSync(phone));
startApp(phoneRoutes, { storage: phone.storage, phone });
