// Development entry point for a browser: the console, and a preview of the phone app.
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { startApp } from '@/components/shared/shell/AppRoot';
import { LanguageProvider } from '@/contexts/phone/LanguageContext';
import { createConsoleServices } from '@/services/implementations/createConsoleServices';

import { createPreviewServices } from './phone/createPreviewServices';

// Metro serves the page on its own port. An exported build is served by the API server itself.
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? location.port;
const serverUrl = `${location.protocol}//${location.hostname}:${apiPort}`;

const allRoutes = require.context('../app', true, /\.tsx$/);

const services = {
  storage: AsyncStorage,
  console: createConsoleServices(serverUrl),
  phone: createPreviewServices(serverUrl),
};
const isConsole = location.pathname.startsWith('/console');

startApp(allRoutes, services, isConsole ? undefined : LanguageProvider);
