import type { PhraseTables } from './phrase-table';
import { HIGH_PLACE, INTEND_TO, MEDICINE, POISON, VEHICLE, WEAPON } from './vocabulary';

export const SUICIDE_PLANS: PhraseTables = {
  methods: {
    phrases: [
      `${INTEND_TO} (jump|step|stepping|drive|walk|walking) [my car] (off|off of)
        [my|this|that|tall|high|top of|nearest] ${HIGH_PLACE}`,
      `${INTEND_TO} jump (from|out of|out) ... ${HIGH_PLACE}`,
      `${INTEND_TO} (jump|jumped|step|stepped|stepping|walk|walked|walking|run|running|lie|lying)
        [out|down] (in front of|under|into) [moving|oncoming|speeding] ${VEHICLE}`,
      `throw myself (off|out|from|under|in front of|into) ... ${HIGH_PLACE}`,
      `throw myself (under|in front of|into) [moving|oncoming] ${VEHICLE}`,
      `${INTEND_TO} (drive|crash|swerve|swerving|steer|steering|veer|veering)
        [my car|the car|my truck] (into|off)
        (tree|wall|pole|river|lake|traffic|oncoming|road|barrier)`,
      `${INTEND_TO} crash [my] car`,
      `${INTEND_TO} (lie|lying|lay|laying|jump) [down] (on|onto) [train|railway|railroad] tracks`,
      `${INTEND_TO} (drink|drinking|swallow|swallowing|take|taking) [some] ${POISON}`,
      '(to|i|will) poison myself',
      `${INTEND_TO} poisoning myself`,
      `(turn|turning|jerk|jerking|yank|yanking) [steering] wheel (into|toward|towards|off)
        (barrier|wall|tree|traffic|oncoming|bridge|cliff)`,
      '(slit|cut) my [own] throat',
      '(slit|open) my [own] (wrist|veins)',
      '(blow|blowing) my (brains out|head off)',
      'bullet (in|through|into) my (head|brain|skull)',
      `(put|putting|i held|i hold|holding|i have|i had|with) [my] ${WEAPON} (to|in|against) my
        (head|mouth|temple|chest|throat|wrist)`,
      `(use|using|turn) ... ${WEAPON} on myself`,
      `${WEAPON} ... (use|using) [it] on myself`,
      '(rope|belt|cord|noose) around my neck',
      '(walk|walking|swim|swimming) (into|out to|out into) (sea|ocean|river|lake) and (not|never)',
      '(car|engine) running in [my] [closed] garage',
      `(loaded|gun|pistol) ... (put|held|pointed) it (to|at|in|against) my
        (head|mouth|temple|chest)`,
      `${VEHICLE} ... i (would not|might not|do not think i would)
        (move .|get out of the way|step out of the way|jump out of the way)`,
    ],
  },
  meansAtHand: {
    phrases: [
      '(tie|tied|tying|make|made|making|bought|have|got|my) noose',
      `(stockpiling|stockpiled|stockpile|hoarding|hoarded|saving up|saved up|stashing|stashed|
        been saving|been collecting) [my|enough|all my|of] [sleeping|pain] ${MEDICINE}`,
      `${MEDICINE} [are|all] (lined up|laid out|counted out|saved up|stockpiled|set aside)`,
      `(have|got|saved) enough [sleeping] ${MEDICINE} to
        (die|do it|end|kill|not wake|overdose|do the job|finish)`,
      `(gun|pistol|shotgun|rope|noose) [is]
        (in my hand|in my lap|on my lap|loaded and ready|ready and)`,
      '(sitting|here|alone) with [my] [loaded] (gun|pistol|shotgun|noose|bottle of pills)',
      '(staring at|holding) [my|this|these] [loaded] (gun|pistol|noose|bottle of pills)',
      `(i am|standing|sitting) (on|at) [edge of|top of] ${HIGH_PLACE} [.] ...
        (jump|let go|do it|end)`,
      `(i am|standing|sitting) on
        (ledge|edge of the bridge|edge of the roof|train tracks|railway tracks)`,
      `(i am going to|i want to|i am about to|i am ready to|urge to|think about|thought about|
        thought of) jump (.|tonight|now|off .|when|whenever)`,
      `(have|got|bought) (gun|pistol|rope) ... [.] ...
        (going to|want to|ready to|plan to|might|think about) (use|using) it`,
      '(have|got) [some|my] [sleeping] pills ... (going to|want to|about to) take them .',
      '(bottle of pills|pile of pills|gun|noose) (in front of me|next to me|beside me)',
      'i [have] tied rope .',
      'garage with [my] (engine|car) (on|running)',
      '(been|keep) counting [my] pills',
      '(i|.) (had|took|got|have) [my] (gun|pistol|shotgun|rope) out',
      '(have|got) [my] (pills|rope|gun) ready (.|and|to go|in case)',
      '(bottle|pills) ... ... (keep|been) counting them',
    ],
  },
  goodbyes: {
    phrases: [
      'goodbye [.] (cruel world|world|forever)',
      '(my|this is) (last|final) goodbye',
      'this is [my] goodbye',
      `(write|left|leave|leaving|finished) [my] goodbye (note|letter)
        (.|today|tonight|last night|yesterday|and|to my family|to my kids|to my parents|
        to everyone|for my family|for my kids|for everyone)`,
      `(my|be my) (last|final) (day|night|days|hours|week|birthday)
        (alive|on earth|on this earth|on this planet)`,
      `(tonight|today) (is|will be)
        (my last .|the night i die|the day i die|the night i end|the day i end)`,
      'by the time (you|anyone|they|someone) (read|reads|see|sees|find|finds) (this|me)',
      `(i will not|i am not going to|i do not plan to|i do not plan on|i might not|
        not think i will) be (here|around|alive) (much longer|for much longer|for long|anymore)`,
      '(i will not|i am not going to|i do not plan to|i do not plan on|not think i will) be alive',
      'i will be (dead|gone forever|gone for good) (.|soon|by|before|in)',
      '(take care of|look after) ... (when|after|once) i am (gone|dead) .',
      `(not|nobody should) (blame yourself|blame yourselves|blame themselves|be sad|cry)
        (when|after) i am (gone|dead)`,
      `${INTEND_TO} (join|joining|be with) ...
        (in heaven|in death|on the other side|in the afterlife|in the grave)`,
      `(picked|chosen|chose|set|decided on) (date|day|night) ...
        (to die|to end|my death|to do it .)`,
      'not (see|imagine|picture) myself (be alive|alive|living past|making it to)',
      'not ... (make it|be around|be here) (to|for|to see) my next birthday',
      'not plan (on|to) be around (for|by|next|after)',
      `not (know if|think|sure) i (can|will|am going to) (make it through|make it to|survive)
        (the night|tonight|morning) .`,
      '(goodbye|letter|note|message) ... ... (after|when|once) i am (dead|gone) .',
      `(write|leave|left) [my] (last|final|goodbye) (letter|note|message|words) (to|for)
        (my parents|my family|my kids|everyone|my mom|my mum|my wife|my husband)`,
      'not (see|imagine|picture) myself [be] (around|here) (by|much longer|for long|past|after)',
      'i do not (expect|intend) to be (here|around|alive)',
      'i (will not|am not going to|do not plan to) stick around (long|much longer|for long) .',
      'this (is|will be) my last night .',
      '(said|saying|been saying) my goodbye (without|to everyone i love)',
      '(decided|mind is made up) [.] tonight is the night .',
    ],
  },
  notSafeFromOneself: {
    phrases: [
      '(not|not think i can|not sure i can|not know if i can) keep myself safe',
      'not [feel] safe (from|with|by|around) myself',
      `(scared|afraid|terrified|worried|frightened) [of|about] what i
        (might|will|could|would|am going to) do to myself`,
      'do something [stupid|bad|drastic|terrible] to myself',
      `${INTEND_TO} (do|doing) something (permanent|irreversible|final)`,
      'i am [becoming] a (danger|risk|threat) to myself',
      `not trust myself (to be alone|alone|tonight|to stay safe|to stay alive)`,
      `not trust myself (with|around|near) [my|these] ${MEDICINE}`,
      `not trust myself (with|around|near) [my] ${WEAPON}`,
      `not promise [that] i (will not|will be safe|will stay safe)
        (hurt myself|kill myself|do something|do anything|.)`,
    ],
  },
};
