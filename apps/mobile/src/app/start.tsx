export { StartRedirect as default } from '@/features/navigation/start-redirect';
