export { ConsoleSignInScreen as default } from '@/components/console/auth/ConsoleSignInScreen';
