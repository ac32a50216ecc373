export { ConsolePasswordResetScreen as default } from '@/components/auth/ConsolePasswordResetScreen';
