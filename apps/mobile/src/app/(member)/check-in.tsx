export { CheckInScreen as default } from '@/features/intro/check-in-screen';
