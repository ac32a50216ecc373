export { LicencesScreen as default } from '@/components/console/licences/LicencesScreen';
