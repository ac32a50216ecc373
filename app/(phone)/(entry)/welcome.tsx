export { WelcomeScreen as default } from '@/components/entry/WelcomeScreen';
