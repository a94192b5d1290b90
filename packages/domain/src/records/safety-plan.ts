export const MAX_SAFETY_PLAN_ITEMS = 6;
export const MAX_SAFETY_PLAN_ITEM_LENGTH = 200;
export const MAX_PHONE_NUMBER_LENGTH = 30;

export interface SafetyContact {
  name: string;
  phoneNumber: string;
}

/** Never screened and never sent to the model. */
export interface SafetyPlan {
  id: string;
  warningSigns: string[];
  copingStrategies: string[];
  placesAndPeople: string[];
  contacts: SafetyContact[];
  environmentSteps: string[];
  updatedAt: Date;
}
