import type { SafetyNoteSection, SafetyPlanItem } from '@tendril/domain/records';

import type { IconName } from '@/components/icon';

export type SectionName = SafetyPlanItem['section'];

interface Section {
  icon: IconName;
  title: string;
  question: string;
  addLabel: string;
}

export const SECTIONS: Record<SectionName, Section> = {
  warningSigns: {
    icon: 'eye',
    title: 'My warning signs',
    question: 'What tells you that things are getting heavy?',
    addLabel: 'Add a sign',
  },
  copingStrategies: {
    icon: 'leaf',
    title: 'What helps me',
    question: 'What gets you through the next ten minutes?',
    addLabel: 'Add what helps',
  },
  placesAndPeople: {
    icon: 'people',
    title: 'Places and people',
    question: 'Where, or with whom, do you feel a little steadier?',
    addLabel: 'Add a place or person',
  },
  contacts: {
    icon: 'phone',
    title: 'Who I can call',
    question: 'Who could you tell that you’re not okay?',
    addLabel: 'Add someone to call',
  },
  environmentSteps: {
    icon: 'shield',
    title: 'Making my space safer',
    question: 'What could you put out of reach, or hand to someone?',
    addLabel: 'Add a step',
  },
};

export const SUGGESTIONS: Record<SafetyNoteSection, string[]> = {
  warningSigns: ['I stop answering messages', 'I can’t sleep', 'I feel like a burden'],
  copingStrategies: ['A walk around the block', 'Cold water on my face', 'Music I know by heart'],
  placesAndPeople: ['A busy café', 'The library', 'Sitting with family'],
  environmentSteps: [
    'Ask someone to hold my medication',
    'Keep alcohol out of the house',
    'Stay somewhere else for the night',
  ],
};
