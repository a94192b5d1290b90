export { AccountLoadingScreen as default } from '@/features/account/account-loading-screen';
