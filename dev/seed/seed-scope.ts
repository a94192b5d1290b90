import type { UserContext } from '../../services/functions/src/dependencies';

/** Whose records a seed function writes. `clock` dates them. */
export type SeedScope = Pick<UserContext, 'firestore' | 'auth' | 'clock' | 'uid'>;
