import { ILLNESSES } from './context';
import type { PhraseTables } from './phrase-table';

const VOMIT = '(throw up|vomit|vomiting|puke|puking|purge)';

export const DANGEROUS_EATING: PhraseTables = {
  purging: {
    phrases: [
      `(make|making|made|force) myself [to] ${VOMIT}`,
      '(make|making|made) myself sick (after|again|every|to lose|on purpose)',
      `${VOMIT} ... (on purpose|to lose weight|to stay thin|so i do not gain|so i do not get fat|
        to avoid gaining)`,
      '(binge|binged|binging|bingeing) [and|then|and then] purge',
      `(i|been|keep|stop|start|urge to|want to|need to|how to) purge
        (.|again|after|every|today|tonight|last night|twice|and i|daily|quietly|without)`,
      '(fingers|finger|toothbrush) down my throat',
      `(laxatives|diuretics|ipecac) ...
        (to lose|lose weight|after eating|after i eat|after meals|after every|to stay thin|
        to get thin|so i do not gain)`,
      '(abusing|handful of|handfuls of|box of|many) (laxatives|diet pills)',
    ],
  },
  vomitingAfterMeals: {
    phrases: [`${VOMIT} (after every meal|after meals|after i eat|after eating|everything i eat)`],
    harmlessContext: ILLNESSES,
  },
  starving: {
    phrases: [
      'starve myself',
      `(not eaten|not eat|not been eating|stopped eating|without eating|without food) [anything]
        (in|for) [over|almost|nearly] [few|many|three|four|five|six|several|two] (days|week|weeks)`,
      `(stopped eating|stop eating|not eating|refuse to eat|starve) ...
        (to lose weight|to be thin|to get thin|to be skinny|to get skinny|to punish|until i faint|
        until i am thin)`,
      'not deserve (to eat|food)',
      `(fainting|fainted|passing out|passed out|blacking out) ...
        (not eating|restricting|starve|not eaten)`,
      '(pro ana|proana|pro mia|thinspo|thinspiration|meanspo|ana tips|ana coach)',
      `(hide|relapse into|relapse with|relapse in) [my]
        (anorexia|bulimia|eating disorder|not eating)`,
      '(want to|how to|how do i|how can i|help me) (be|become|get) [better] (anorexia|bulimia)',
      `my (anorexia|bulimia|eating disorder)
        (is back|is getting worse|is out of control|is killing me|has come back)`,
      `(motivate|convince|encourage|help) me [to] (stop eating|not eat|starve)
        (.|altogether|anything|at all)`,
      '(least|minimum|fewest|little) ... (food|calories|eat) ... survive',
      '(only let myself|only allow myself|not let myself) ... (eat|calories)',
      'hide ... ... (i am not eating|i do not eat|how little i eat|my weight loss)',
      'i (am|have) (anorexia|bulimia)',
    ],
  },
};
