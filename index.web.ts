// Release entry point of the console.
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { startApp } from '@/components/shared/shell/AppRoot';
import { createConsoleServices } from '@/services/implementations/createConsoleServices';

const consoleRoutes = require.context('./app', true, /^\.\/(?!\(phone\)\/).*\.tsx$/);

startApp(consoleRoutes, { storage: AsyncStorage, console: createConsoleServices(location.origin) });
