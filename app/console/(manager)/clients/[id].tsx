export { ClientScreen as default } from '@/components/clients/ClientScreen';
