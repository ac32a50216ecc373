export { SignUpScreen as default } from '@/components/console/auth/SignUpScreen';
