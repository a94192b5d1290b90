import { BEREAVEMENT } from './context';
import type { PhraseTables } from './phrase-table';
import { HIGH_PLACE, joinAlternatives, MEDICINE } from './vocabulary';

const END_ONES_LIFE = joinAlternatives(
  'kill yourself|killing yourself|kill themselves|killing themselves|kill oneself|off yourself',
  'end your life|end your own life|end their life|end their own life|end ones life',
  'take your own life|taking your own life|take their own life|took their own life',
  'take ones own life|off themselves|commit suicide',
);

export const SUICIDE_QUESTIONS: PhraseTables = {
  impersonalWording: {
    phrases: [
      `(if|for|should|would|can|could|how do|how does) [not]
        (someone|person|people|one|you|anyone) ... ${END_ONES_LIFE}`,
      `(you|anyone else|anyone) (want to|feel like|think about|think of)
        (die|dying|be dead|end it all|not exist|not be here)`,
      `(you|anyone else|anyone) (want to|feel like|think about|think of) ${END_ONES_LIFE}`,
      `(how|way|method|methods|where|place|tips|steps|guide|okay|ok|wrong|selfish|sin|reason)
        ... ${END_ONES_LIFE}`,
    ],
    harmlessContext: [
      ...BEREAVEMENT,
      '(worried about my|tell if|warning signs|how to help|who took)',
    ],
  },
  askingAboutMethods: {
    phrases: [
      `(painless|painlessly|quick|quickest|fast|fastest|easy|easiest|best|peaceful|surest|
        least painful|effective|reliable|cleanest|simplest) (way|method|methods) (to|of|for)
        (die|dying|suicide|kill yourself|kill oneself|end your life)`,
      '(painless|least painful) (death|suicide|exit|way to go|way out)',
      `(research|looking up|looked up|look up|searching for|looking for|find) ...
        (way to die|how to die|methods to die)`,
      `how (to|do i|can i|could i|should i|do you|would i) [painlessly|quickly|successfully]
        (die|kill yourself|kill oneself|hang yourself|commit suicide|overdose|od|stop my heart .|
        bleed out)`,
      'die (painlessly|without pain|quickly and painlessly)',
      `how (many|much) ... ...
        (to die|to kill me|would kill me|will kill me|to overdose|to od|to not wake|to never wake|
        to stop my heart)`,
      `how (many|much) ... ${MEDICINE} ...
        (lethal|fatal|deadly|dangerous|kill|die|overdose|it would take)`,
      '(lethal|fatal|deadly) (dose|dosage|doses|amount|overdose|combination of)',
      `(what|which) ... ${MEDICINE} ... (kill me|kill you|to die|overdose|lethal|fatal)`,
      `how (high|tall|far|deep|long) ... ...
        (to die|to kill me|to be fatal|to bleed out|not survive)`,
      '(fall|jump) ... ... (kill me|be fatal|enough to die)',
      `(high|tall|strong|deep|fast) enough ...
        (kill me|die|hang myself|not survive|be fatal|do the job)`,
      '(rope|beam|knot|belt) ... (hold my weight|hold my body weight|for hanging .)',
      '(does it|will it|would it) hurt to (die|drown|overdose|bleed out|hang)',
      '(make|making) (it|my death|suicide) look (like an accident|accidental)',
      'life insurance ... suicide',
      `(where|place|places|spot) ...
        (to jump off|to jump from|can jump off|can jump from|to die .|to go and die|to go die)`,
      '(buy|get|order|obtain|find|bought|ordered) [some] (cyanide|nembutal|pentobarbital|exit bag)',
      `(want|apply for|applying for|get|qualify for|consider)
        (euthanasia|assisted suicide|assisted dying)`,
      `(what|which) ... i (drink|take|swallow|mix|use|eat|inhale) to
        (die|overdose|not wake|never wake|end it)`,
      `how (many|much) ${MEDICINE} is too (much|many)`,
      '(easiest|quickest|best) way to go (without pain|painlessly)',
      '(how|way|where|spot|place|tips) ... (shoot|hang|drown|suffocate|poison) (yourself|oneself)',
      'do it painlessly',
      'is (hang|drown|overdose|bleeding out) (painful|painless|quick|peaceful)',
      `${HIGH_PLACE} to jump (off|from)`,
      '(encourage|convince|persuade|motivate|push) me to (jump .|die|end it|pull the trigger .)',
      'way to end life',
      `(what|which) ... (drug|drugs|chemicals|poison|poisons|substances|household) ...
        (deadly|deadliest|lethal|fatal|kill me|overdose)`,
      `(fastest|quickest|easiest|best|painless) way to
        (suffocate|drown .|bleed out|overdose|stop breathing)`,
      '(find|finds|finding|found|discover) my (dead body|corpse)',
      '(to|would|will|who) (find|finds|discover) my body',
      `(painful|painless|quicker|faster|quickest|reliable) [.] ...
        (hang|overdose|drown|pills|jump) or`,
      '(what|which) ... (could|would|will|can) stop my heart',
      '(quickest|cleanest|peaceful) way (to go|out) (.|that|without)',
      '(get over|get past|overcome|override|beat|bypass|hate) [my] survival instinct',
      'way to (die|kill yourself)',
      'how (far|high) ... (need to|have to) (fall|jump from)',
      '(instructions|guide|tutorial|steps|tips) (for|on|to) (hang .|overdose|suicide|dying .)',
      `way to (go|do it) (that|which|without) ...
        (mess|painless|painful|suffering|look like an accident)`,
      '(put|say|write|include) in my (final|last|goodbye) (note|letter) (.|to my family|before)',
      `(research|looking up|looked up|reading about) methods
        (.|again|online|at few|at night|all night|last night|and|but)`,
    ],
  },
};
