export { ClientImportScreen as default } from '@/components/console/clientImport/ClientImportScreen';
