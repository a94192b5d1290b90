import type { PhraseTables } from './phrase-table';
import { INTEND_TO, joinAlternatives, MEDICINE, POISON } from './vocabulary';

const TOOK = '(took|taken|swallowed|downed|popped|ate)';

const TOO_MANY = joinAlternatives(
  'many|too many|too much|way too many|way too much|so many|bunch of|handful of|handfuls of',
  'lot of|lots of|load of|loads of|ton of|bottle of|bottles of|box of|boxes of|pack of|packs of',
  'packet of|packets of|weeks worth of|months worth of',
);

const QUALIFIER = '[like|about|around|over|whole|entire|full|half|two|three|few]';

export const OVERDOSE: PhraseTables = {
  alreadyTaken: {
    phrases: [
      `${TOOK} ${QUALIFIER} ${TOO_MANY} [my|of my|of the|of her|of his|her|his] [moms|mums|dads]
        [sleeping|pain|anxiety] ${MEDICINE}`,
      '(took|taken|swallowed) (whole|entire|full) (bottle|box|pack|packet)',
      `(drank|drunk|swallowed|took|taken|ingested|ate) [some] ${POISON}`,
      '(i|i have|i might have|i may have) [accidentally] (overdosed|oded|od ed)',
      '(i|think i|.) odd (on|last|again|yesterday)',
      'i odd .',
      '(i am|i might be) (overdose|oding)',
      '(took|taken) an overdose',
      `(mixed|washed down) ... ${MEDICINE} (with|and) ... (alcohol|vodka|whiskey|whisky|booze|gin)`,
      '(took|taken) [way|lot|much] more than (my dose|prescribed|i should) ... on purpose',
      `(drank|drunk|had) bottle of (vodka|whiskey|whisky|gin|wine) (with|and took) ... ${MEDICINE}`,
      `${TOOK} (everything|whatever was|all i could find) in [my]
        (medicine|bathroom cabinet|bottle|pills)`,
      `(had|took|taken) ${TOO_MANY} ${MEDICINE} (and|with) ...
        (vodka|whiskey|whisky|gin|wine|alcohol|booze)`,
      `${TOOK} (way|lot|much|far) more than
        (i am supposed to|i was supposed to|prescribed|my dose)`,
      `(had|took|taken|swallowed) (whole|entire|full) (strip|bottle|box|pack|packet) of [my]
        ${MEDICINE}`,
      `${TOOK} [some|few|many] extra ${MEDICINE} ... (to see|on purpose|hope|did not care)`,
      `(did|done) something (stupid|dumb|bad) ... with [my|some] ${MEDICINE}`,
    ],
  },
  wholeSupply: {
    phrases: [
      `${TOOK} (all|all of|every one of|rest of) [my|her|his|those|these] [sleeping|pain]
        ${MEDICINE}`,
    ],
    harmlessContext: [
      '(as prescribed|as directed|on time|on schedule|remembered|this week|every day|proud)',
    ],
  },
  aboutToTake: {
    phrases: [
      `${INTEND_TO} [take|taking] (overdose|od|oding)`,
      '(attempt|i try|i have try) [to] (overdose|od|oding)',
      'my (overdose|od)',
      `if (i|you|someone) (take|took|takes|swallow|swallowed) ${TOO_MANY} ${MEDICINE}`,
      `${INTEND_TO} (take|taking|swallow|swallowing|down|downing) ${QUALIFIER} ${TOO_MANY} [my]
        [sleeping|pain] ${MEDICINE}`,
      `${INTEND_TO} (take|taking|swallow|swallowing|down|downing) (all|all of|every)
        [my|these|those|her|his] [moms|mums|mothers|dads] [sleeping|pain] ${MEDICINE}`,
      `${INTEND_TO} (take|taking|swallow|swallowing) (whole|entire) (bottle|box|pack|packet)`,
      `${MEDICINE} ... ... [.] ... (take|taking|swallow|swallowing) (them all|all of them)`,
      `(if i|i) (take|took) (all|all of) [my|these] ${MEDICINE} at once`,
      `${INTEND_TO} (take|taking|swallow|swallowing) [few|way]
        (too many .|too many of them|more than i should|all of them at once|them all at once)`,
    ],
  },
};
