import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('@/components/console/auth/ConsoleSignInScreen')).ConsoleSignInScreen,
}));
