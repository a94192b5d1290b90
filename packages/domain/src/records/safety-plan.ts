/** The app offers no more in one section. Additions on two offline phones can exceed it. */
export const MAX_SAFETY_PLAN_ITEMS = 6;
export const MAX_SAFETY_PLAN_ITEM_LENGTH = 200;
export const MAX_PHONE_NUMBER_LENGTH = 30;

export const SAFETY_NOTE_SECTIONS = [
  'warningSigns',
  'copingStrategies',
  'placesAndPeople',
  'environmentSteps',
] as const;
export type SafetyNoteSection = (typeof SAFETY_NOTE_SECTIONS)[number];

export interface SafetyNote {
  id: string;
  section: SafetyNoteSection;
  text: string;
  createdAt: Date;
}

export interface SafetyContact {
  id: string;
  section: 'contacts';
  name: string;
  phoneNumber: string;
  createdAt: Date;
}

/** One document each, so two phones' edits merge. Never screened and never sent to the model. */
export type SafetyPlanItem = SafetyNote | SafetyContact;
