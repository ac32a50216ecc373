export { WelcomeScreen as default } from '@/components/phone/entry/WelcomeScreen';
