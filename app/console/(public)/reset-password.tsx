export { ConsolePasswordResetScreen as default } from '@/components/console/auth/ConsolePasswordResetScreen';
