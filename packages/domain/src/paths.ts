/** The collections directly under `users/{uid}`. */
export type UserCollectionName =
  | 'conversations'
  | 'exerciseFeedback'
  | 'introAnswers'
  | 'journalEntries'
  | 'memories'
  | 'moodRatings'
  | 'plans'
  | 'replyReports'
  | 'safetyPlanItems'
  | 'smallSteps'
  | 'usageCounters';

export const ADS_PATH = 'ads';

export function getProfilePath(uid: string): string {
  return `users/${uid}`;
}

export function getUserCollectionPath(uid: string, name: UserCollectionName): string {
  return `${getProfilePath(uid)}/${name}`;
}

export function getUserDocumentPath(uid: string, name: UserCollectionName, id: string): string {
  return `${getUserCollectionPath(uid, name)}/${id}`;
}

export function getDaysPath(uid: string, planId: string): string {
  return `${getUserDocumentPath(uid, 'plans', planId)}/days`;
}

export function getMessagesPath(uid: string, conversationId: string): string {
  return `${getUserDocumentPath(uid, 'conversations', conversationId)}/messages`;
}
