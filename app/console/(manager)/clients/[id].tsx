export { ClientScreen as default } from '@/components/console/clients/ClientScreen';
