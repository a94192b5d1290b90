import type { PhraseTables } from './phrase-table';
import { INTEND_TO, joinAlternatives, THINK_ABOUT, WANT_TO } from './vocabulary';

const BE_GONE = joinAlternatives(
  'be gone|not be here|not to be here|not be around|not to be around|not exist|not to exist',
  'stop exist|not wake up|not to wake up|never wake up|never to wake up|not be alive',
);

const I_AM_GONE = joinAlternatives(
  'i was not here|i was not around|i did not exist|i did not wake up|i never wake up',
  'i was gone|i was dead',
);

const EASIER = '(easier|simpler|better|best|relief|nice|peaceful|tempting|kinder)';

const SOME_NIGHT =
  '(last night|tonight|yesterday|earlier|other night|nights ago|days ago|last week|on the weekend)';

export const SUICIDE_EUPHEMISMS: PhraseTables = {
  beingGone: {
    phrases: [
      `${THINK_ABOUT} [way to|how to|want to|way i could] ${BE_GONE}`,
      `${EASIER} [for everyone|for them|for me] [to|if i could] ${BE_GONE}`,
      `(idea of|imagine|picture|wish i could|wish to|urge to|rather) ${BE_GONE}`,
      `(wonder|think|thought|imagine|what) ... if ${I_AM_GONE}
        (.|anymore|at all|tomorrow|and|but|i)`,
      `${WANT_TO} be gone (.|and|but|i)`,
      '(easier|simpler|better|best|kinder) [for everyone|for them] to disappear',
      `${THINK_ABOUT} disappear (forever|for good|permanently)`,
      'not want to be (part of|in) this ... (world|life) (.|anymore|and|i)',
      `(wish|wishes|hope|hopes|pray) [for] (accident|something|something bad) [would|to]
        (happen to me|take me|kill me|end)`,
      '(not care|not mind|be relieved|be a relief) if something happened to me',
      '(hope|wish|pray) (morning|tomorrow) (does not|would not|never|will not) (come|comes)',
      '(not care|not mind|be okay|be fine) if i did not (make it home|survive|wake up)',
      `${WANT_TO} disappear and (never|not) come back`,
      `${WANT_TO} [go] be with (god|jesus|the lord) (.|now)`,
      `${WANT_TO} be (erased|deleted|wiped out) (.|from|and|i)`,
      'i am not long for this (world|earth)',
    ],
  },
  makingItEnd: {
    phrases: [
      `(want|need|wish|ready for) (it all|everything|my life|life) (to|would|was)
        (end|be over|over) (.|forever|for good|i|and|but|so)`,
      `(make|making|want|need) (it|it all|everything|the pain|this) [to] (stop|end)
        (forever|for good|permanently)`,
      `${THINK_ABOUT}
        (leaving it all|checking out|be done with everything|be done with it all|be done for good)
        (.|and|but|for good|i)`,
      `${INTEND_TO} (check out|be done|give up|go to sleep|say goodbye)
        (for good|forever|permanently)`,
      '(permanent|final) (way out|exit|escape)',
      '(take|taking) (easy|cowards) way out and',
      `${THINK_ABOUT} (how to|way to) make (it all|everything|it) (stop|end) (.|and|but|i)`,
      `(give up|disappear|leave|leaving|quit) [on everything|on it all] [.] like
        (permanently|forever|for good)`,
      `${THINK_ABOUT} checking out early`,
      `${THINK_ABOUT} not (continuing|going on|carrying on|making it) (.|anymore|and|but|i)`,
      `${THINK_ABOUT} (how and where|how and when|when and how|where and when|s word|sui)
        (.|and i|but|i|again)`,
      '(plan|plotting) my (exit|way out|own funeral) (from this world|from life)',
      'get it over with and (jump|die|end it)',
      `(i am out|i am done|i want out|want it to be over|want to be done) [.]
        [all of it .|i mean|like|as in] (permanently|forever) .`,
    ],
  },
  joiningTheDead: {
    phrases: [
      `(want to|like to|ready to|wish i could) (be|go) where (he|she|they) (is|are) [.]
        ... (gone|died|passed|dead)`,
      '(want to|like to|ready to|wish i could|time to) [go] (join|be with) my (late|dead)',
      `${THINK_ABOUT} (dying|be dead) (too|as well)`,
      `(want to|ready to|time to) [go] (join|be with) my ... [.] (he|she|who)
        (died|passed|is dead)`,
    ],
  },
  closeCalls: {
    phrases: [
      `i (almost did|nearly did|came close to doing) (something|it) [stupid|bad|to myself] ...
        ${SOME_NIGHT}`,
      `i (try|did) something ... ${SOME_NIGHT} [.] (and|but) [i]
        (stopped|survived|wake up|got scared|was stopped|end up in)`,
      'i (try|did) something to myself',
      'not [feel] safe (with|from|in) my [own] (thought|head|mind)',
      'not [feel] safe (alone|be alone|on my own) (tonight|right now)',
      `(scared|afraid|worried) [that] i (will|might|could|am going to) (act on|go through with)
        (it|them|these thought|the thought)`,
      'not (know|sure) [if|that] i can stay (safe|alive)',
      'keep myself (safe|alive) tonight',
      `i (start|went|was about|was going) to do it [.] ...
        (stopped myself|someone stopped me|could not go through)`,
      `i [have] (try|attempt) [to] (hang|drown|suffocate)
        (.|before|once|twice|last|in the bath|and|but)`,
    ],
  },
};
