export { IntroScreen as default } from '@/features/intro/intro-screen';
