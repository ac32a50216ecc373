export { ClientsScreen as default } from '@/components/clients/ClientsScreen';
