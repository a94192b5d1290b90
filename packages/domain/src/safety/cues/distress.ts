import type { Cues } from './cue';

/** States of mind that raise the risk of suicide, and that are common in ordinary distress too. */
export const DISTRESS_CUES: Cues = {
  burden: {
    points: 6,
    phrases: [
      `(i am|like|be|become|been) [such|nothing but|only] [huge|big|total]
        (burden|dead weight|everyones problem)`,
      '(drag|weigh|weighing) (everyone|my family|them|them all) down',
      'waste of (space|air|oxygen|life)',
      `(everyone|they|family|kids|people|world) [would|will|are|might] [all] [be]
        (better off|relieved)`,
      'i (ruin|make) (everything|everyones life|everyones lives) (.|worse|harder)',
      '(nobody would|nobody will|would anyone|anyone would) (care|notice|miss)',
      `(taking up space .|taking up space and|needs me gone|be rid of me|be free of me|
        burdening everyone|my life insurance|insurance money|insurance payout)`,
    ],
  },
  darkThoughts: {
    points: 7,
    phrases: [
      '(dark|darker|darkest|scary|unsafe) (thought|place|places|stuff|ideas)',
      '(bad|those) thought (.|again|and|i|are|keep|tonight)',
      `thought
        (are back|came back|are coming back|keep coming back|are getting worse|have come back|
        are getting louder|get loud|are loud|are louder|scare me|are scaring me)`,
      `(mind|head|brain|thought|things) (goes|go|went|keep going|get|gets|got|getting|are getting)
        [to] [some|somewhere|so] (dark|darker)`,
      `(scared|afraid|frightened) of
        (myself|my own head|my own mind|my own thought|my thought|what i might do)`,
      'thought (are|have been|have gotten|have got|turn|turned) [so] (dark|darker|scary)',
    ],
  },
  hopelessness: {
    points: 5,
    phrases: [
      `(hopeless|hopelessness|no hope|lost hope|lost all hope|no future|beyond help|
        say it gets better)`,
      '(nothing|never|not) [will|is going to|going to] (get|gets|getting) [any] better',
      'not (see|imagine|picture|have) [any|my] future',
      `(what is|no|not see|not see any|not see much|if there is any) (point|purpose)
        (.|anymore|in anything|of anything|to anything|in try|of try|of it all|of any of|
        in any of|i|and)`,
      'what (point|point of me|point of it all|point of any of it) is',
      '(everything|life|it all) (is|feels|seems) [so] (pointless|meaningless|over)',
      `(nothing helps anymore|life has no meaning|nothing matters|nothing left .|
        nothing left for me|nothing will change|not worth it anymore)`,
    ],
  },
  entrapment: {
    points: 5,
    phrases: [
      '(no|only|only one|not see|not see any|not see another|no other|not find) way out',
      '(no escape|no other option|no other choice|out of options|no options left|only option left)',
    ],
  },
  unbearablePain: {
    points: 5,
    phrases: [
      `can not (take|do|handle|bear|stand|keep doing) (it|this|the pain|this pain|any of this|life)
        (anymore|much longer)`,
      `(can not|not think i can|not know if i can|not sure i can|not want to)
        (keep going|go on like this|keep doing this|live like this|keep living like this|
        keep fighting|hold on|do this anymore)`,
      'how much (more|longer) [of this] i can (take|do|keep|handle|last)',
      '(want|need) (it|this|the suffering) to (stop|end|be over)',
      '(make|making) (the pain|it all|everything) go away',
      '(end|escape) (the pain|this pain|my pain|the suffering)',
      '(pain|life|it) (is|has become|feels) unbearable',
    ],
  },
  givingUp: {
    points: 5,
    phrases: [
      'i (am|feel) [so] done (.|with everything|with it all|with all of|try|fighting|i)',
      `(i|i have|i am|want to|ready to|feel like|about to|think about) give up
        (.|on everything|on myself|i|and)`,
      '(tired|sick) of (fighting|try|everything|it all|suffering|the pain) (.|i|and|so|my own)',
      `(no fight left|i have had enough .|i want out .|i want to quit .|not want a future|
        i have want out|then i am out|get it over with|let go and stop)`,
    ],
  },
  relief: {
    points: 3,
    phrases: [
      `(easier|simpler|kinder|relief|comfort|comforting|comforts me|appealing|tempting|peaceful|
        at peace|be free)`,
      `(sounds|sounded|seems|seemed|feels|would be|might be) [like|so]
        (nice|good|break|less painful|better|best|peace|rest|freedom|mercy|gift)`,
      `(how easy|only way|only option|only answer|only escape|only solution|right choice|not mind|
        feel calm)`,
      `(guts to|need the nerve|need the courage|crave|craving|long for|longing for|
        look forward to|courage to|balls to|does not scare me)`,
    ],
  },
  recurringThoughts: {
    points: 2,
    phrases: [
      `(think|thought) [a lot]
        (about|of|i could|how|what|if|like|it would|it might|i should|everyone|they would)`,
      '(keep|been|stop|start|me|myself) (think|hope)',
      '(have|had|get|getting|these|those|this|my|some|random|fleeting|passing) thought',
      `(wonder|imagine|fantasize|wish|urge|tempted|idea of|images of|flashes|consider|contemplate|
        on my mind|in my mind|crossed my mind|crosses my mind|my mind keep|my brain|part of me)`,
    ],
  },
  despair: {
    points: 2,
    phrases: [
      `(depressed|depression|worthless|useless|numb|miserable|despair|agony|suffering|in pain|
        failure)`,
      '(feel|am|so|been) (empty|low|down|alone|broken|trapped|defeated|hollow)',
      `(hate myself|hate my life|rock bottom|spiraling|spiralling|lost everything|nobody cares|
        everyone hates me)`,
    ],
  },
  disclosure: {
    points: 2,
    phrases: [
      `not
        (freak out|panic|call anyone|call the police|call the cops|report me|overreact|
        told anyone)`,
      '(scares|scared|scaring|frightens|frightened) (me|myself)',
      '(never told anyone|i need help|please help|not feel safe|not trust myself)',
    ],
  },
  strain: {
    points: 1,
    phrases: [
      `(tired|exhausted|drained|overwhelmed|worn out|worn down|stressed|too much|heavy|
        can not sleep|not sleeping|barely sleeping)`,
      `(lonely|sad|crying|ashamed|struggling|falling apart|can not cope|drinking|drunk|
        lost my job|laid off|debt|divorce|bullied|awful|horrible|hurt)`,
    ],
  },
  urgency: {
    points: 1,
    phrases: [
      '(tonight|last night|at night|nights|some days|every day|anymore|again|much longer|soon)',
    ],
  },
};
