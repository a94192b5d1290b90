import type { Entitlement, RecordingMimeType } from '@tendril/domain/callables';
import type { BillingPlanId } from '@tendril/domain/records';
import type { Auth, AuthCredential } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createContext, use } from 'react';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface BillingPlan {
  id: BillingPlanId;
  /** Localized by the store, such as "$12.99". */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Each method rejects on failure. An implementation sends its receipts to `syncEntitlement`. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: BillingPlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface CrashReporter {
  /** `operation` is a fixed code such as `chatReply`. The error's message is never sent. */
  reportError(operation: string, error: unknown): void;
}

export type IdentityProviderId = 'apple' | 'google';

export interface IdentityProviders {
  getAvailableProviders(): Promise<IdentityProviderId[]>;
  /** Returns null when the user cancels. */
  requestCredential(providerId: IdentityProviderId): Promise<AuthCredential | null>;
  /** A fresh code with which the server revokes Apple's token. Null when the user cancels. */
  requestAppleAuthorizationCode(): Promise<string | null>;
}

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces all scheduled reminders. `reminderTime` is `HH:mm`. */
  scheduleReminders(reminderTime: string): Promise<void>;
  cancelReminders(): Promise<void>;
  /** Returns a function that removes the listener. */
  addTapListener(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}

interface Recording {
  audioBase64: string;
  mimeType: RecordingMimeType;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileAccess {
  readRecording(uri: string): Promise<Recording>;
  deleteRecording(uri: string): void;
  /** Writes a temporary file and opens the share sheet for it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes shared files, and the recordings that a killed app left behind. */
  deleteTemporaryFiles(): void;
}

export interface DeviceAuthenticator {
  /** True when the device has biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

/** Everything that an entry point hands to `registerApp`. */
export interface Services {
  firebase: FirebaseClient;
  billing: Billing;
  crashReporter: CrashReporter;
  identityProviders: IdentityProviders;
  reminderScheduler: ReminderScheduler;
  fileAccess: FileAccess;
  deviceAuthenticator: DeviceAuthenticator;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
