export { ClientImportScreen as default } from '@/components/clientImport/ClientImportScreen';
