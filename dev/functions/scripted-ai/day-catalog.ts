import { CLOSING_DAYS } from './closing-days';
import type { DayTemplate } from './day-template';
import { GENERAL_DAYS } from './general-days';
import { TOPIC_DAYS } from './topic-days';

export const DAY_TEMPLATES = [...TOPIC_DAYS, ...GENERAL_DAYS, ...CLOSING_DAYS];

export function getDayTemplate(title: string): DayTemplate {
  const template = DAY_TEMPLATES.find((day) => day.title === title);
  if (!template) throw new Error(`No scripted day has the title "${title}"`);
  return template;
}
