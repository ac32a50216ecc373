export { InvitationScreen as default } from '@/components/console/auth/InvitationScreen';
