export { TeamScreen as default } from '@/components/console/team/TeamScreen';
