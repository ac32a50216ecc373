export { ClientsScreen as default } from '@/components/console/clients/ClientsScreen';
