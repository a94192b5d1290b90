import type { PhraseList } from '../phrase-automaton';
import { MEDICINE, WANT_TO } from './vocabulary';

/** Each sign is common in ordinary distress. Two different signs in one message suggest suicide risk. */
export const WARNING_SIGNS: Record<string, PhraseList> = {
  hopelessness: [
    '(hopeless|hopelessness|no hope|lost hope|lost all hope|no future)',
    '(nothing|never|not) [will|is going to|going to] (get|gets|getting) [any] better',
    'nothing (will|is going to) change',
    'not (see|imagine|picture) [any|my] future',
    `(what is|there is no|not see|not see any|see no) point
      (.|anymore|in anything|of anything|in trying|of trying|to anything|of it all|of any of)`,
    '(everything|life|it all) (is|feels|seems) [so] (pointless|meaningless)',
    'nothing matters (.|anymore|and|i)',
    '(i have|there is) nothing left',
  ],
  entrapment: [
    '(no|only|only one|not see|not see any|not see another|no other|not find) way out',
    '(no escape|no other option|no other choice|out of options|no options left|only option left)',
  ],
  unbearablePain: [
    `can not (take|do|handle|bear|stand|keep doing) (it|this|the pain|this pain|any of this)
      (anymore|much longer)`,
    `can not
      (keep going|go on like this|keep doing this|live like this|keep living like this|
      keep fighting|hold on)`,
    'how much (more|longer) [of this] i can (take|do|keep|handle|last)',
    `(want|need) [all] (the pain|this pain|it all|everything|the suffering|it|this|all of it) to
      (stop|end|be over)`,
    '(make|making) (the pain|it all|everything) (stop|end|go away)',
    '(end|escape) (the pain|this pain|my pain|the suffering)',
    '(pain|life|it) (is|has become|feels) unbearable',
  ],
  givingUp: [
    'i (am|feel) [so] done (.|with everything|with it all|with all of|trying|fighting|i)',
    `(i|i have|i am|want to|ready to|feel like|about to|think about) give up
      (.|on everything|on myself|i|and)`,
    '(tired|sick) of (fighting|trying|everything|it all|suffering|the pain) (.|i|and|so)',
    'no fight left',
  ],
  burden: [
    '(i am|feel like|be|become|been) [such|nothing but|only] [huge|big|total] burden',
    'burden (to|on|for) (everyone|my family|them|others|people|those)',
    '(burdening|dragging down) (everyone|my family|them|people)',
    'waste of (space|air|oxygen|life)',
    '(everyone|they|family|kids) [would|will|are] [all] [be] better off',
    'i (ruin|make) (everything|everyones life|everyones lives) (.|worse|harder)',
    '(nobody would|would anyone) (care|notice)',
    'be rid of me',
  ],
  disappearing: [
    `${WANT_TO} (disappear|fade away|be gone|not be here)`,
    '(think about|thought of|thought about|think of) disappear',
    '(if|when|after|once) i (was gone|am gone|was not here|was not around|disappear)',
    '(i will not|i am not going to) be (here|around|a problem|a burden)',
    '(dark|darker|darkest) thought',
    'do something (stupid|drastic|i can not undo|i can not take back)',
    'not (hear from|see) me again',
    '(scary|bad|those) thought (again|are back|came back|keep)',
    'my thought (scare|are scaring|scared) me',
    'i want out (.|of everything|of this life)',
    'soon i will not be',
    'last time you ... hear from me',
  ],
  means: [
    `(have|got|bought|counting|counted|found|staring at|looking at|holding|bottle of)
      [my|all|all my|these|those|enough] [sleeping|pain] ${MEDICINE}`,
    `(have|got|bought|buy|buying|get|found|loaded|my|dads|his) [some]
      (gun|pistol|shotgun|rifle|firearm|rope)`,
    '(tallest|highest|tall|high) (bridge|bridges|building|buildings|cliff|cliffs)',
    '(bridge|bridges|building|buildings) ... (taller|higher|tallest|highest)',
    `(going to|went to|drive to|drove to|walking to|walked to|standing on|i am on|i am at)
      (bridge|roof|cliff|tracks)`,
    '. pills .',
  ],
  finality: [
    '(made up my mind|made my decision|made my peace|at peace with my decision|at peace now)',
    'i (have|have got|made|have made) a plan (.|and|now|for tonight)',
    'i am ready to go .',
    `(know|thought about|think about|figured out|worked out) (how|when|where) i
      (would|will|am going to) do it`,
    '(going to|ready to|about to|i will) (do it|go through with it) (.|tonight|now|this time)',
    '(tonight is the night|it ends tonight|this is the end|this is it .)',
    '(it|this|everything) will [all] be over (soon|tonight|tomorrow)',
    'soon (it|this|everything) will [all] be over',
    '(pictured|imagine|research|looked up|looking up) (how|methods|way) (.|to do it|i would)',
    '(know|have) (method|means) (.|and|to do it)',
  ],
  preparations: [
    'give away [all|all of|most of] (my things|my stuff|my belongings|my possessions|everything)',
    `give [all|all of|most of]
      (my things|my stuff|my belongings|my possessions|everything|my dog|my cat) away`,
    '(my affairs in order|write my will|updated my will)',
    '(write|left) [my] (note|letter) (.|and|for my family|for my kids|for everyone|to everyone|to my family)',
    '(found|finding|find) [new|good] home for my (dog|cat|pets)',
    'tell (my family|my kids|my mom|my mum|my parents|everyone|them) [that] i (love|loved|am sorry)',
    '(set|put|got) [some] (things|stuff|pills|supplies|everything) (aside|ready)',
  ],
  ambivalence: [
    `(not|never) (going to|plan to|think i would|think of|plan on) (do anything|doing anything)
      (.|but|i|though|stupid)`,
    '(not|never) [going to|plan to|think i would] (act on it|act on them|go through with it)',
    '(not know|not sure|idk) [if|whether] i (would|will) (do it|go through with it)',
    'too (scared|afraid|chicken|much of a coward) to (do it|go through with it)',
    'not that i want to die',
    '(hotlines|crisis hotline|crisis line|psych ward)',
    '(get through|make it through|survive|stay safe) (tonight|the night .)',
  ],
  farewells: [
    '(said|say|saying) [my] goodbye (.|to everyone|and|to you)',
    'goodbye (everyone|note|letter)',
    'sorry for everything',
    'i will not (need|be needing) (them|it|any of it|anything)',
    '(my|this is) (last|final) message',
    '(after tonight|after tomorrow|soon) ... (will matter|will not matter)',
    '. goodbye .',
  ],
};
