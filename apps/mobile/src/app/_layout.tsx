export { CrashScreen as ErrorBoundary } from '@/features/crisis/crash-screen';
export { RootLayout as default } from '@/features/navigation/root-layout';
