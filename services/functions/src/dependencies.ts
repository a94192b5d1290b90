import type { BillingPlanId } from '@tendril/domain/records';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AiClient } from './ai/ai-client';

/**
 * Decides unlocking, expiry, quotas and leases. Message order, and every instant that is compared
 * with a message's `createdAt`, uses Firestore's time, which the app and the server share.
 */
export interface Clock {
  getNow(): Date;
}

export interface Mail {
  address: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface VerifiedPurchase {
  planId: BillingPlanId;
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /** Returns null when `receipt` is not a valid purchase by `uid`. */
  verifyReceipt(uid: string, receipt: string): Promise<VerifiedPurchase | null>;
}

export interface AppleTokenRevoker {
  revokeToken(authorizationCode: string, idToken: string): Promise<void>;
}

/** Everything that an entry point hands to `createFunctions`. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  aiClient: AiClient;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  appleTokenRevoker: AppleTokenRevoker;
  clock: Clock;
  /** Sign-in codes sent per hour, over all addresses. */
  maxSignInCodesPerHour: number;
}

/** What the handler of a signed-in call receives. */
export interface UserContext extends Dependencies {
  uid: string;
}
