import { PageErrorScreen } from '@/components/console/PageErrorScreen';

export { ManagerShell as default } from '@/components/console/ManagerShell';

export const unstable_settings = { screenErrorBoundary: PageErrorScreen };
