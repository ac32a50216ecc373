export { PublicConsoleLayout as default } from '@/components/console/auth/PublicConsoleLayout';
