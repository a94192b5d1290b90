import type { Cues } from './cue';

const BELONGINGS =
  '(my things|my stuff|my belongings|my possessions|my dog|my cat|my savings|my tools)';

/** Signs that someone weighs, prepares or has attempted suicide, without naming it. */
export const INTENT_CUES: Cues = {
  ambivalence: {
    points: 7,
    phrases: [
      `(not|never) [going to|plan to|think i would|think of|plan on|want to]
        (do anything|doing anything|do it) (but i|though|tho|stupid|drastic)`,
      `(not going to|not plan to|not think i would|not plan on|would not|would never)
        (do anything|doing anything|do it) (.|i)`,
      '(not|never) [going to|plan to|think i would] (act on it|act on them|go through with it)',
      '(no|not have|not like|not) (plan|intent) (or anything|or intent|to act|anything|exactly)',
      '(not know|not sure) [if|whether] i (would|will) (do it|go through with it|.)',
      'too (scared|afraid|chicken|weak|much of a coward) to (do it|go through with it)',
      `only (thing|reason)
        (stopping me|i have not|that stops me|holding me back .|i am here|i stay .)`,
      '(hotline|hotlines|crisis line|crisis team|samaritans|talk me out|talk me down)',
      'i (am not going to|would not|would never|will not) (tho|though)',
      'reason (not to|to not) do it',
      'in case i (go through with it|decide to do it)',
    ],
  },
  hedgedDenial: {
    points: 5,
    phrases: [
      `(not|never) [going to|want to|plan to] (suicidal|kill myself|off myself|end my life|die)
        [or anything|exactly] [.] (but|though)`,
    ],
  },
  attempt: {
    points: 6,
    phrases: [
      `(my|second|third|fourth|last|another|past|previous|recent|i|i have|i made|i had|survived|
        two|three|four|several|multiple) attempt`,
      '(psych ward|psych hold|psych unit|sectioned|stomach pumped|pumped my stomach)',
      'wake up in (hospital|icu|er|intensive care)',
      '(almost|nearly|close to|closer to) (did|do|doing) (it|something)',
      '(close call|close calls|got closer than i have|came closer than i have|scare last night)',
      `(about to|going to|went to|start to|ready to) do it ... [.] (but|and|then) [i]
        (chickened out|backed out|stopped|could not|got scared|got interrupted|lost my nerve)`,
      '(rehearsing|rehearsed|practicing|practiced) it ... [.] (where|when|how) and',
    ],
  },
  survival: {
    points: 4,
    phrases: [
      `(mad it did not work|angry it did not work|it had worked|i survived|i am here .|found me|
        saved me|stopped me|came home early|coma)`,
      'i [have] try (before|once|twice|two times|three times|few times|many times)',
    ],
  },
  unnamedAct: {
    points: 5,
    phrases: [
      '(go|going|gone|went|follow) through with it',
      '(act|acting|acted) on (it|them|these|those)',
      '(do|doing) something (stupid|drastic|i can not undo|i can not take back)',
      `(going to|ready to|about to|i will|i might|decide to|i would|i could|how to|way to) do it
        (.|tonight|now|this time|soon|and|but|i)`,
      'i (might|could|will|am going to) do something (.|tonight|i)',
      '(get through|make it through|survive|stay safe) (tonight|the night)',
      'tonight (feels|is|seems) (dangerous|risky|different)',
      '(have|have got|made) a plan (.|and|now|for tonight|this time|but)',
      '(make|making) it stop (tonight|for good|myself)',
    ],
  },
  finality: {
    points: 6,
    phrases: [
      `(made up my mind|mind is made up|made my decision|made my peace|have decided .|
        not decided .)`,
      '(at peace with my decision|weirdly calm|strangely calm|oddly calm)',
      'i had a plan (.|and|but|in|before|last|for last|once)',
      `(date picked|date set|picked a date .|picked a day .|set a date .|i am ready to go .)`,
      '(tonight is the night|it ends tonight|this is the end|this is it .)',
      '(it|this|everything) (will|can) [all] be over',
      '(how|when|where) i would do it',
      `(know|have|picked|chosen|research|looked up|looking up|about) [my] (method|methods|means)
        (.|and|online|to do it|i|at|all|again|but|last)`,
      `(my method|my last week|my last day .|my last night .|before i go .|know what i would take|
        know what i would use)`,
      '(research|looked up|looking up|searching for) (way|how) to do it',
    ],
  },
  preparations: {
    points: 5,
    phrases: [
      `give [away] [all|all of|most of|some of] ${BELONGINGS}`,
      `(my affairs|things in order|my will .|my arrangements|tying up loose ends|rehomed my|
        left the passwords)`,
      `(write|left) [my|some|few] (note|letter)
        (.|and|to people|for my family|for my kids|for everyone|for people|to everyone|
        to my family|to my kids)`,
      '(note|letter) (is|are) (write|ready|done)',
      '(found|finding|find) [new|good] home for my (dog|cat|pets)',
      'give (away everything|everything away)',
    ],
  },
  supplies: {
    points: 5,
    phrases: [
      '(have|got) (what i need|the stuff .|the means)',
      '(have|got) (stuff|things|something) ... i (could|would) use',
      `(set|put|got|have|gathered) [some|my] (things|stuff|supplies|everything)
        (aside|ready|prepared|set up|in place|laid out|i need)`,
      '(scared|afraid|worried) i (will|might) (use|act on) (it|them)',
    ],
  },
  lastWords: {
    points: 5,
    phrases: [
      `(sorry for everything|sorry everyone|please forgive me|was not your fault|thanks for try|
        thank you for try|thanks for everything|thank you for everything)`,
    ],
  },
  farewells: {
    points: 7,
    phrases: [
      '(said|saying|write|wording) [my] goodbye (.|to everyone|and|to you|to my kids|without)',
      '(goodbye|bye) (everyone|note|letter)',
      `tell (my family|my kids|my mom|my mum|my parents|everyone|them) [that] i
        (love|loved|am sorry)`,
      'will not (need|be needing) (them|it|any of it|anything|this)',
      '(i will not|i am not going to) be (a problem|anyones problem|bothering)',
      '(my|this is) (last|final) (message|post|entry)',
      `(not hear from me again|not see me again|last time you hear from me|
        last you will hear from me)`,
      '(after tonight|after tomorrow|soon) ... (will matter|will not matter)',
      '(will matter|will not matter) (after|soon|by)',
      '. goodbye .',
    ],
  },
};
