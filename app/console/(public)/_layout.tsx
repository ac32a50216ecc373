export { PublicConsoleLayout as default } from '@/components/auth/PublicConsoleLayout';
