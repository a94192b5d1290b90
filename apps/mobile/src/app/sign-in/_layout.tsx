export { SignInLayout as default } from '@/features/sign-in/sign-in-layout';
