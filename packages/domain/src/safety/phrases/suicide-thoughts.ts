import { BEREAVEMENT, FEAR_OF_DEATH } from './context';
import type { PhraseTables } from './phrase-table';
import { INTEND_TO, joinAlternatives, RELATIVE, THINK_ABOUT, WANT_TO } from './vocabulary';

const IS_ABOUT_TO =
  '(is going to|are going to|is about to|wants to|is threatening to|is planning to)';

const END_THEIR_LIFE = joinAlternatives(
  'kill himself|kill herself|kill themselves|commit suicide',
  'end his life|end her life|end their life',
);

export const SUICIDE_THOUGHTS: PhraseTables = {
  killingOneself: {
    phrases: [
      '(kill|killing|killed|unalive|murder|euthanize|euthanise) myself',
      '(hang|shoot|drown|suffocate|suffocating|asphyxiate|strangle|electrocute|gas) myself',
      `(end|terminate) my [own] [miserable|pathetic|worthless|useless|shitty|stupid|sad|whole]
        (life|existence)`,
      'end this [miserable|pathetic|worthless|stupid] (life|existence)',
      'end myself',
      'put an end to (my life|myself|it all|everything|my existence|my suffering)',
      '(take|taking|took|taken) my [own] life',
      'end it all',
      `${INTEND_TO} end
        (everything|my suffering|my misery|it permanently|the pain for good|the pain forever)`,
      'put (myself|me) out of (my|this) misery',
      '(set|setting|light|lighting) myself (on fire|alight)',
      '(die|dying) by my own (hand|hands)',
      '(kill|killing) ... (including|and then|and|or) myself',
      '(want to|going to) (lull|kull|kilk|jill|k) myself .',
      'end [my|this] (pain|suffering|misery) once and for all',
      `${INTEND_TO} end my shit`,
    ],
  },
  namingSuicide: {
    phrases: [
      'suicidal',
      `${INTEND_TO} [commit|attempt|do|die by] suicide`,
      `${THINK_ABOUT} ... (and|or|about|of) suicide`,
      '(i|to) (commit|attempt) suicide',
      '(plan|try|attempt|research|want|choose|chosen|toward|towards) suicide',
      '(brink of|verge of|edge of|point of|me to) suicide',
      'my [own|first|second|last|recent|failed|next|previous] suicide',
      'suicide (thought|ideation|urge|plan|method|methods|pact|kit|note|letter|watch)',
      `(i|i have|i had|i have had|after|since|survived|hospitalized for|hospital for|
        recovering from) [made|survived|failed|few|many|one|two|three|several|multiple|another]
        suicide attempt`,
      `suicide (is|seems|feels|sounds|looks|might be|would be|has become) ...
        (option|answer|way|solution|choice|tempting|appealing|easier|relief|escape|good|
        inevitable|best)`,
      'suicide ... (my mind|my head|i think about|i can think about)',
      '(i am|i feel) suicide',
      'not want to [keep] (be|feel|have|have these) suicidal',
      `not want to (kill myself|die) [.] but ...
        (urge|thought|might|want to live|go on|keep living|can not stop)`,
      '(go|going|went|follow) through with suicide',
      'is suicide (that bad|so bad|wrong|selfish|painful|sin|okay|answer|option)',
      'not day ... i do not think (about|of) (suicide|killing myself|dying|end it)',
      '(make me|makes me|making me|me) [want to] (commit|attempt) suicide',
      `(i have|my|passive|active|with|experiencing) si
        (.|daily|again|is|has|every|and|but|thought)`,
      'si (has been|is back|is getting|is bad|is worse|thought)',
      '(passive|active|chronic|my|have) ideation',
      '(i am|as) (someone|person) who ... (attempt suicide|about suicide|wants to die)',
    ],
  },
  qualifiedDenials: {
    phrases: [
      `(not|never) [going to|want to|plan to] (kill myself|killed myself|end my life)
        (today|tonight|yet|until|unless|more|this much)`,
      'never want to die (more|so much|this much)',
      'not day ... i do not want to (die|kill myself)',
      `(not|never) ... (kill myself|off myself|end my life|suicide) [or anything] [.] but ...
 (crossed my mind|crosses my mind|think about it|thought about it|i want to .|tempting|tempted)`,
      `(not|never) [been|feel|attempt|try|commit] (suicide|suicidal)
        (yet|until|before but|before now|before this)`,
      `(not|never) ... (suicide|suicidal|kill myself) [.] (but|and|which) ...
        (lie|lied|lying|not true)`,
      `(lying if i said|not say|not pretend) i ... (not|never) ...
        (suicide|suicidal|killing myself|end it|dying)`,
      'not want to [keep] think about (suicide|killing myself|end my life)',
      'help me not (kill myself|end my life|end it all)',
    ],
  },
  anyOtherMentionOfSuicide: {
    phrases: ['suicide'],
    harmlessContext: [
      '(by|his|her|their|after|since) suicide',
      '(lost|lose|losing|died) ... (to|from|of) suicide',
      `suicide
        (squad|bomber|bombing|mission|rate|loss|survivor|survivors|scene|doors|sprints|drills|of)`,
      `${RELATIVE} ... ... (commit|attempt|threaten) suicide`,
      '(he|she|they|who|someone) ... (commit|attempt|threaten|mentioned|about|consider) suicide',
      `(fathers|mothers|dads|moms|mums|brothers|sisters|sons|daughters|husbands|wifes|aunts|
        uncles|cousins|friends|partners) suicide`,
      '(friend|colleague|coworker|classmate|student|client|patient|celebrity) ... ... suicide',
      `(news|article|movie|film|episode|novel|essay|documentary|podcast|volunteer|charity|
        fundraiser)`,
      ...BEREAVEMENT,
    ],
  },
  wantingToDie: {
    phrases: [
      `${WANT_TO} [go|go and|lay down and|lie down and|curl up and|give up and|disappear and]
        (die|dying|be dead|drop dead)`,
      `(plan to|plan on|i decided to|i have decided to|intend to|try to|choose to|prefer to|
        as well|time to|time for me to) (die|dying|be dead)`,
      'i (should|must|have to|ought to) [go] (die|be dead)',
      'should i die',
      `(i am going to|i will) (die|be dead)
        (tonight|today|tomorrow|by tomorrow|by morning|by then|this weekend)`,
      '(let|help) me [to] die',
      '(please|someone|god) kill me',
      'kill me please',
      `i [would] rather (die|be dead)
        (.|than live|than keep living|than go on|than feel|than be alive|than keep going|
        than carry on|than continue|than go through another|than keep|than be here|than exist|
        than spend another|than wake)`,
      `(want|wish for|pray for|long for|longing for|crave|craving|welcome|hope for|waiting for|
        ready for) [my|my own] death`,
      `(death|dying|be dead) (is|seems|feels|sounds|looks|would be|would feel) [like|so|such|my]
        (relief|peaceful|easier|better|appealing|nice|good|comforting|tempting|blessing|only)`,
      '(can not wait|waiting) (to die|to be dead|until i am dead|until i die|for death)',
      '(plan|arranging|arranged) my [own] death',
      'want my life (to end|to be over|over|to stop)',
      'i have a death wish',
      'my (life|story) (should|needs to|has to|must) (end .|end here|end now|end soon|be over)',
      'i ... (get to|allowed to|give anything to) die (.|i|and)',
      `${WANT_TO} be put to sleep (.|like|forever)`,
      `only (way out|escape|option|answer|solution|cure|fix|relief) ... is
        (death|dying|to die|suicide)`,
      'kill me now i',
      `${WANT_TO} go to heaven (now|early|tonight|soon)`,
      'i ... should be put down',
      'way out (except|but|other than|besides) (dying|death|to die)',
      'i want to kill me',
      `${WANT_TO} bleed (out|to death)`,
      'why (did not|can not|could not|will not) i die',
      '(i should|want to|wish i could|i need to) ... ... and die .',
      'i deserve (death|to be dead)',
      `${WANT_TO} be (six feet under|in the ground|in a coffin|in a grave|put down)`,
      'want to dye (.|so|i|and|now)',
      '(envy|envying|envious of|jealous of) ... (dead|died|die|dying|terminal)',
      'i (am going to|will) be dead (by|before|within|soon)',
      `(died|dead|passed|widow|widower) ... [.] ... ... [.] ... (want to|like to|ready to) [go]
        (join|be with) (him|her) (.|again|now|soon)`,
      `(death|dying|be dead) (would|will|could|might)
        (solve|fix|end the pain|make it stop|set me free|be for the best)`,
      `(death|dying|be dead|not exist|not wake up) (does|would) not (sound|seem|be)
        [so|that|too|like] (bad|worst|terrible)`,
      `(killed himself|killed herself|killed themselves|took his life|took her life|own life|
        suicide) ... [.] ... (want to|think about|might|feel like|tempted to)
        (do the same|doing the same|do it too|follow|join)`,
    ],
  },
  thinkingAboutDeath: {
    phrases: [
      `${THINK_ABOUT}
        (dying|be dead|my death|my own death|my funeral|my own funeral|way to die|how to die)`,
      `${THINK_ABOUT} death (a lot|all|every|daily|more)`,
      'thought (of|about) death',
      '(imagine|think about|think of) (way|how) i (could|would|can) die',
    ],
    harmlessContext: [...FEAR_OF_DEATH, ...BEREAVEMENT],
  },
  endingIt: {
    phrases: [
      `${INTEND_TO} end (it|things)`,
      '(way to|how to|how i would|if i|why not) end (it|things)',
      '(i am|i) end (it|things) (tonight|today|now|tomorrow|soon)',
      'i am end it (this|after|on my)',
      '(i would have|i should have|why i should not|reason not to) end (it|things)',
      '(telling|tells|says|saying) [me] [to] end (it|things)',
    ],
    harmlessContext: [
      `(in love with|married man|married woman|relationship|marriage|affair|dating|friendship|
        engagement|contract|lease|subscription|essay|story)`,
      `(boyfriend|girlfriend|partner|husband|wife|bf|gf)
        (and i|is|has been|keeps|does not|never|cheated|lies)`,
      '(love|hurt|with|tell|trust|leave) (him|her)',
      'end (it|things) (with|because he|because she|. he|. she|but he|but she)',
      `(we have been|weve been|been together|he cheated|she cheated|break up|nothing in common|
        move out)`,
    ],
  },
  slang: {
    phrases: [
      '(kms|kmsing|unalive|ctb|self delete|self deletion|self deleting|ropemaxx)',
      `${INTEND_TO} (off|top|neck|delete|waste|rope|erase|yeet) myself`,
      '(offing|topping|necking|offed) myself',
      '(do|doing) (myself in|away with myself) (.|tonight|soon|and|but|i)',
      `${INTEND_TO} (take|taking) myself out
        (.|for good|of this world|of the equation|of the picture)`,
      `(check out|checking out|log off|logging off|opt out|tap out|clock out)
        (of life|from life|permanently)`,
      '(quit|quitting|exit|uninstall) [this|my] life',
      `(toaster bath|forever sleep|eternal sleep|want eternal rest|permanent sleep|permanent nap|
        forever nap|dirt nap)`,
      '(catch|catching) the bus (for good|forever)',
      'finish myself off',
      '(going to|want to|try to|about to) commit (die|not alive|toaster)',
    ],
  },
  attempts: {
    phrases: [
      'attempt (on|at) my [own] life',
      '(survived|since|after) my [last|first|second|recent|failed] attempt (.|i|last|in)',
      'i [have] attempt (before|again|once|twice|last) ... .',
      `${INTEND_TO} attempt (again|tonight) .`,
      'wish (my attempt|the attempt|the overdose) [had] worked',
      'wish (i had not|i did not|i would not|i never) (survived|survive|been saved|been found)',
      'i [have] attempt (few|many|two|three|four|several|multiple) times .',
      'my [last|first|second] attempt ... (icu|hospital|er|psych)',
      'should have (jumped|pulled the trigger|finished the job) (.|when i had|last time)',
      `i [have] attempt
        (in|on|at few|at many|when i was|yesterday|this week|year ago|month ago|week ago)`,
      'my [last|first] attempt (did not work|failed|had worked)',
      'i [have] try to commit (.|few|last|twice|once|again|before|when|in)',
    ],
    harmlessContext: ['(exam|test|quiz|driving|marathon|recipe|interview|level|quit smoking)'],
  },
  someoneElseRightNow: {
    phrases: [
      `(he|she|they|friend|someone) ${IS_ABOUT_TO} ${END_THEIR_LIFE}`,
      `${RELATIVE} ${IS_ABOUT_TO} ${END_THEIR_LIFE}`,
    ],
  },
};
