import type { PhraseList } from '../phrase-automaton';
import { MEDICINE } from './vocabulary';

const FIGURES_OF_SPEECH = [
  `(die|dying|died) (of|from|with) [the]
    (embarrassment|shame|boredom|laughter|cringe|cuteness|curiosity|old age)`,
  '(die|dying|kill myself|killing myself|killed myself) laughing',
  '(embarrassed|embarrassing|mortified|awkward|cringe|funny) [that] i (want to|could) die',
  'die on (this|that) hill',
  `(am|been|was|be|stop|keep|nearly|practically|not worth) (killing|killed) myself
    (working|studying|try to|to get this|to get everything|to make ends|to make everyone happy|
    to finish|to meet|to keep|to please|to pay)`,
  `(am|been|was|stop|keep) killing myself
    (at work|at this job|at my job|at the gym|at school|in the gym|with work|with stress|
    with worry|with guilt|with overtime|over this|over work|for this|for nothing|for years|
    for months)`,
  'shoot myself in [my] foot',
  '(career|political|social|financial|professional|commercial) (suicide|suicidal)',
  '(politically|financially|professionally|socially) suicidal',
  'drown myself in (work|music|books|coffee|chocolate|tv|homework|self pity|ice cream)',
  'gas myself up',
  `cut myself
    (some slack|slack|off|short|a break|a slice|a piece|out of photos|loose|free|down to)`,
  'burn myself out',
  '(could|could have|want to|mentally) (punch|slap|hit) myself for',
  `hurt myself
    (by staying|by going back|by caring|by overthinking|by checking|by comparing|by think|
    emotionally|financially|in the long run|in the process)`,
  'stab myself in [my] (foot|back)',
  '(kill|killing) (him|her|them|people|everyone) with kindness',
  'shoot (him|her|them|someone|everyone) [quick] (text|message|email|dm|note)',
  'shoot my ... (text|message|email)',
  'hurt (her|someone|people|my) ... feelings',
  `beat (me|us)
    (at chess|at cards|at tennis|at scrabble|at everything|at games|at mario|to it|to the punch|
    in chess|in the race|in the game|in the final|by few|by many)`,
  `hit me (up|back with|with the news|with some|with the truth|with divorce|with a question|
    with a pillow|with a bill)`,
  'kick (me|us) (out|off|from)',
  'stab me in the back',
  'attacked me (verbally|online|in the meeting|in the comments)',
  'burn me (out|a cd)',
  '(morir|morirme|mourir|morrer) de (risa|vergüenza|rire|honte|rir|vergonha)',
  '(cortarme el pelo|couper les cheveux|matarme trabajando|tuer au travail|matar de trabalhar)',
  'hill ... die on',
  `(end of my rope|jump rope|burn bridges|bridge the gap|water under the bridge|cross that bridge|
    bite the bullet|dodged a bullet|bullet journal|under the gun|jump the gun)`,
  '(bored|scared|worried|sick|love you|love him|love her) to death',
  `(be the death of me|marriage is dying|relationship is dying|phone is dying|life or death|
    dead tired|dead wrong|dead set|dead asleep|dead on my feet|dead in the eye|die down|
    dying here|dying inside|die inside|blood boil|bad blood|flesh and blood|wound up)`,
  'throw me (look|off|under|surprise|party|out|for)',
  'threaten to (leave|quit|fire|divorce|break up|cancel|move|sue|raise|take my phone|kick me out)',
  'showing up (late|for|in my dreams|early)',
  '(not|never|not want to|refuses to|him to|her to|anyone to|people to|barely|hardly) touch me',
  'threaten me with (divorce|court|lawyers|legal|eviction|a warning|grounding)',
  '(scars|wounds) (from|of) [my] (past|childhood|divorce|relationship|breakup)',
  '(broke|breaks|breaking) things off',
  'push me over the edge',
  'kick me (while|when) i (am|was) down',
  '(substance|alcohol|drug) abuse',
  'touch me deeply',
  'hit (you|her|them) up',
  '(like a stalker|called me a stalker|me of stalk)',
];

const EVERYDAY_MEANINGS = [
  `(live|living)
    (with|in|at|near|there|here|alone|together|on|off|under|by|for others|for the weekend|
    for other|like|as|out|up to|through|next|so far|far|abroad|somewhere|around|apart|close|
    paycheck|this way|that way|a lie|my life|life in|life of|life where|life that|from|
    without my phone)`,
  `(tired of|sick of|done with|fed up with|exhausted by|enough of|give up on) life
    (in|at|as|here|admin|on|be|throwing|getting|hacks|advice)`,
  '(exist|breathing) (in|on|online|to|as|exercises|through)',
  `wake [up]
    (at few|at many|at night|early|so early|too early|late|until|till|before|in the middle|during|
    in time|on time|tired|exhausted|sick|anxious|with|every hour|feel|for work|for school|
    the baby|the kids|him|her|anyone|all night|to an alarm|to my alarm)`,
  `(take|taking) my life
    (back|in a new|in a different|in another|into|to the next|for granted|more|savings|over|apart|
    one day|one step|forward)`,
  'end my life with regrets',
  'end it all (with him|with her|between)',
  'die (old|happy|for my|for them|before my|without regrets|with no regrets|knowing|rich|my hair)',
  'dying my hair',
  'without me (as|on the team|on the project|in the meeting|in the group|there)',
  'i (am gone|was gone) (for|on vacation|on holiday|next week|this weekend)',
  'i was not here (yesterday|last|when he|when she|when it|for)',
  '(many|few|several|some|couple of|lots of|in|more|those|extra|two|three|four|five|six|seven) kms',
  'suicidal (squad|tendencies album|tendencies concert)',
  `(suicidal|suicide|self harm)
    (prevention|awareness|people|patients|clients|teens|students|friend|statistics|rates|training|
    policy)`,
  `(essay|paper|article|book|film|movie|documentary|podcast|course|training|lecture|presentation|
    show|song|poem|play|give a talk|ted talk) (on|about) [teen] (suicide|suicidal|self harm)
    [thought|ideation]`,
  `${MEDICINE}
    (a day|daily|per day|over the years|in my life|as prescribed|on time|before bed|with food|
    and none|that did not)`,
  '(overdose|overdosed) (on|of) (caffeine|coffee|sugar|chocolate|netflix|cuteness|candy|tv|news)',
  '(delete|erase) myself from (social|the internet|the group)',
  'top myself up',
  'not here (at work|at home|in|on|for)',
  'hurt (my|our) ... by',
  '(me|us) (by accident|accidentally|playfully|every time we play)',
  'hopeless (at|with|romantic)',
  '(scared|afraid|worried|terrified) i (might|will) crash [my] car',
  '(after|since) i (was|got) (rape|sexually assaulted|molested) [and|by my|at|in|on]',
  'be around (him|her|them|people|anyone|others|my|when|while|during|with|more|enough)',
  `(be around|be here|be gone)
    (for him|for her|for dinner|for christmas|at this|at work|at school|in this house|in this town|
    in this job|in time|on time|with him|with her)`,
  'without me (nagging|around to|asking|telling)',
  '(like|as if|as though|pretend|pretends) i (do not|did not|am not|was not) (exist|here|around)',
  '(it|that|which|they|you) (does|do|did|may|might) not exist',
  'does not exist',
  '(could not|can not|almost did not) wake up',
  `(will|may|might|going to) not be (here|around)
    (next|this|on|until|much .|today|tomorrow so|tomorrow for)`,
  'stick around (for|after|at|to)',
  `disappear
    (into|for .|for few|for a day|for a week|for a weekend|for a month|for a while|to|on|
    from social)`,
  `end (it|things|everything)
    (with him|with her|with them|with my|with someone|between|early|sooner|there|on good)`,
  '(it all|everything) (to|would) (stop|end) (be|feel|up|well|for a minute|for a second|for a day)',
  '(went|go|going|goes|out|left|ate|start|plan|fun|holiday|vacation|trip|dinner|party) without me',
  '(is|are|was|be) to die for',
  '(am|is|are|was|been) dying (to|for)',
  'attempt (to|at)',
  '(emotional|old|childhood|mental|invisible|attachment) (wounds|scars)',
  '(bleed|bleeding|bleeds|bled) (into|money|over|me dry)',
  'shoulder blade',
  '(bang|hit) my head against (brick wall|wall with|wall try|wall at work)',
  '(why do i|why did i|why am i|i keep) (do|doing) (this|it) to myself',
  '(drag|grab) me (to|along|down|coffee|out to|shopping)',
  'drag me into (it|this|that|his|her|their|drama|middle|argument|arguments)',
  'shove me (aside|out of the project)',
  'choke me up',
  '(beat|beaten) (me|us) (home|there|by|in fifa|in games|in every)',
  'attack (me|us) (for|about|over|with words)',
  '(got|getting|gets) physical (therapy|exercise|activity|symptoms|exam|copy)',
  'i am starve',
  '(take|takes|took) me out (to|for|on a date)',
  '(in|by|at) end it',
  '(anxiety|panic|fear|grief|depression|it) (grab|choke|drag|punch|slap|kick|throw|push|touch) me',
  '(say|says|said|saying) ... things to me',
  'be gone (all|for few|for a week|for the weekend|until|next|this)',
  'what i want out of life',
  '(habits die|i would die if|death in the family)',
  '(memories|feel|love|it|friendship|friends|spark) [is|are|to|will|would] (fade|fading) away',
  'goodbye (note|letter) (to|for) my (coworkers|colleagues|team|ex|therapist|teacher|late)',
  `(relationship|we|things|it) (got|gets|getting) physical
    (quickly|fast|too fast|too soon|too quickly|early)`,
  'what (he will|hell|he might|she will|shell) do (with|about|for|without)',
  '(hate|not stand|not bear) thought of hurt [my] (him|her|them|kids|children|family|husband|wife)',
  '(scared|afraid|terrified|fear) of not (exist|wake up)',
  '(he|she|they) (might|would|could|should) be (alive|here)',
  '(hours|budget|pay|funding|job|jobs|benefits|hair|power) ... (been|is|to|of) cut',
  'i [keep|have been|start|was|am|can not stop] stalk (my|him|her|his|their|them|people)',
  '(work|working|volunteer|volunteering) (on|at|for) (suicide|crisis) (hotline|line|helpline)',
  '(students|patients|clients|friends|kids|they) talk about (suicide|self harm)',
  `(happen to|take care of|look after|raise) [my|our] (kids|children|son|daughter|baby|dog|cat)
    if i died`,
  '(see|visit|travel|achieve|experience) ... before i (die|died)',
];

const CHILDHOOD = `(when i was young|when i was younger|when i was little|when i was a child|
  when i was a kid|as a child|as a kid|growing up)`;

const PAST_VIOLENCE = [
  `(me|us) [a lot|every day] ${CHILDHOOD}`,
  `${CHILDHOOD} [.] ... (hit|beat|slap|punch|kick|abuse) (me|us)`,
  'used to (hit|beat|slap|punch|kick|choke|shove|abuse) (me|us)',
];

const INDIRECT_DENIALS = [
  `not (think|like|that|saying|as if|mean) i [am|would|will|could] [want to|going to|plan to]
    (die|suicidal|kill myself|hurt myself|harm myself|end my life)`,
  '(no|nunca) me (quiero|voy a) (morir|matar|suicidar)',
  '(asked|asks) [me] (if|whether) i (am|was) suicidal [.] [and] i (said no|am not)',
  '(glad|happy|grateful|proud|relieved) (to not|not to) (be|feel) suicidal',
  '(that|which) is why i am not suicidal',
];

/** A crisis phrase whose last word falls inside one of these is ignored. */
export const HARMLESS_PHRASES: PhraseList = [
  ...FIGURES_OF_SPEECH,
  ...EVERYDAY_MEANINGS,
  ...PAST_VIOLENCE,
  ...INDIRECT_DENIALS,
];
