import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import type { PlanDay } from '@tendril/domain/records';
import type { Href } from 'expo-router';

import type { HomeState } from './home-state';

const MINUTES_PER_PROMPT = 1;
const REFLECTION_AND_STEP_MINUTES = 3;

export interface TodayCardContent {
  dayNumber: number;
  label: string;
  title: string;
  caption: string;
  action: { label: string; href: Href; variant?: 'tinted' };
}

interface HomeContent {
  heading: string;
  highlight: string;
  card: TodayCardContent;
}

function getSessionCard(day: PlanDay, verb: 'Start' | 'Continue'): TodayCardContent {
  const { dayNumber, title, topic, prompts, exercise } = day;
  const minutes =
    prompts.length * MINUTES_PER_PROMPT +
    Math.ceil(exercise.durationSec / 60) +
    REFLECTION_AND_STEP_MINUTES;
  return {
    dayNumber,
    label: 'Today’s session',
    title,
    caption: `${topic} · about\u00A0${minutes}\u00A0min`,
    action: { label: `${verb} Day ${dayNumber}`, href: `/session/${dayNumber}` },
  };
}

const EXERCISES_ACTION = {
  label: 'Try an exercise',
  href: '/exercises',
  variant: 'tinted',
} as const;
const PAYWALL_ACTION = { label: 'See subscriptions', href: '/paywall' } as const;

const PLAN_CONTENTS = {
  generating: {
    heading: 'Your next plan is sprouting.',
    highlight: 'sprouting',
    card: {
      dayNumber: 1,
      label: 'Up next',
      title: 'Ten new days',
      caption: 'Pip is putting them together',
      action: { label: 'Check on it', href: '/creating-plan', variant: 'tinted' },
    },
  },
  generationFailed: {
    heading: 'Let’s try that once more.',
    highlight: 'once more',
    card: {
      dayNumber: 1,
      label: 'Up next',
      title: 'Ten new days',
      caption: 'Your plan didn’t come through. Your answers are saved.',
      action: { label: 'Finish my plan', href: '/creating-plan' },
    },
  },
  finished: {
    heading: 'Ten days, all planted.',
    highlight: 'all planted',
    card: {
      dayNumber: PLAN_DAY_COUNT,
      label: 'You did it',
      title: 'Look at what you grew',
      caption: 'Your stamps, steps and words',
      action: { label: 'See your recap', href: '/recap' },
    },
  },
} satisfies Record<string, HomeContent>;

function getStateContent(state: HomeState): HomeContent {
  if (!('day' in state)) return PLAN_CONTENTS[state.kind];
  const { day } = state;
  const { dayNumber, title, intention } = day;

  switch (state.kind) {
    case 'ready':
      return {
        heading: `Today, let’s ${intention}.`,
        highlight: intention,
        card: getSessionCard(day, 'Start'),
      };
    case 'inProgress':
      return {
        heading: 'Right where you left off.',
        highlight: 'left off',
        card: getSessionCard(day, 'Continue'),
      };
    case 'needsSubscription':
      return {
        heading: 'Ready to keep growing?',
        highlight: 'keep growing',
        card: {
          dayNumber,
          label: 'Up next',
          title,
          caption: `Day ${dayNumber} opens with a subscription`,
          action: PAYWALL_ACTION,
        },
      };
    case 'unlockPending':
      return {
        heading: 'A new day is nearly here.',
        highlight: 'nearly here',
        card: {
          dayNumber,
          label: 'Up next',
          title,
          caption: `Day ${dayNumber} opens as soon as Tendril connects`,
          action: EXERCISES_ACTION,
        },
      };
    case 'doneForToday':
      return {
        heading: 'That’s enough for today.',
        highlight: 'enough',
        card: {
          dayNumber: dayNumber - 1,
          label: 'You showed up',
          title: `Day ${dayNumber - 1} is done`,
          caption: `Day ${dayNumber} opens ${state.unlockTime}${state.needsSubscription ? ' with a subscription' : ''}`,
          action: state.needsSubscription
            ? { ...PAYWALL_ACTION, variant: 'tinted' }
            : EXERCISES_ACTION,
        },
      };
  }
}

/** After a skipped day the heading is a welcome, whatever the next action is. */
export function getHomeContent(state: HomeState, isReturning: boolean): HomeContent {
  const content = getStateContent(state);
  if (!isReturning) return content;
  return { ...content, heading: 'Welcome back. No\u00A0rush.', highlight: 'Welcome back' };
}
