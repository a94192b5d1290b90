import { showToast } from '@/components/toast';
import { useSignOut } from '@/features/account/use-sign-out';
import { useCallable } from '@/lib/callable';
import { useServices, type Services } from '@/lib/services';

/** Apple requires revoking its token, but a phone that cannot get a code must not block deletion. */
async function requestAppleCode({
  firebase,
  identityProviders,
  crashReporter,
}: Services): Promise<{ code: string | null } | 'cancelled'> {
  const providers = firebase.auth.currentUser?.providerData ?? [];
  if (!providers.some(({ providerId }) => providerId === 'apple.com')) return { code: null };
  try {
    if (!(await identityProviders.getAvailableProviders()).includes('apple')) return { code: null };
    const code = await identityProviders.requestAppleAuthorizationCode();
    return code === null ? 'cancelled' : { code };
  } catch (error) {
    crashReporter.reportError('requestAppleAuthorizationCode', error);
    return { code: null };
  }
}

/**
 * The returned function rejects unless the server recorded the deletion or the user cancelled.
 * Erasing a long history takes a while, but the app signs out as soon as the profile disappears.
 */
export function useDeleteAccount(): () => Promise<void> {
  const services = useServices();
  const { auth } = services.firebase;
  const deleteAccount = useCallable('deleteAccount');
  const signOut = useSignOut();

  return async () => {
    await auth.authStateReady();
    const appleAuthorization = await requestAppleCode(services);
    if (appleAuthorization === 'cancelled') {
      showToast('Canceled. Your account is still here.');
      return;
    }

    await deleteAccount({ appleAuthorizationCode: appleAuthorization.code });
    await signOut();
    showToast('Your account has been deleted. Take good care.');
  };
}
