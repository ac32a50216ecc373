export { ConsoleSignInScreen as default } from '@/components/auth/ConsoleSignInScreen';
