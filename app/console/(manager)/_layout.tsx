export { ManagerShell as default } from '@/components/console/ManagerShell';
