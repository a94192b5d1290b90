import { GoogleAuthProvider, type AuthCredential } from 'firebase/auth';

export interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

/** Returns null when the user cancels. */
export async function requestGoogleCredential(
  clientIds: GoogleClientIds,
): Promise<AuthCredential | null> {
  // The import throws in a build without the native module, such as Expo Go.
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase holds the session. Google's own would skip the account chooser for the next user.
  await GoogleSignin.signOut();
  if (!response.data.idToken) throw new Error('The Google response has no idToken');
  return GoogleAuthProvider.credential(response.data.idToken);
}
