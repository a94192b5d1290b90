import { DISTANT_PAST, FICTION_OR_PLAY } from './context';
import type { PhraseTables } from './phrase-table';
import { ABUSER, joinAlternatives, WEAPON } from './vocabulary';

/** Verbs that are figurative too often to count without a person as their subject. */
const STRIKES = joinAlternatives(
  'hit|beat|beaten|kick|burn|attack|choke|strangle|shove|stab|bit|bites|whips|whipped|smack',
  'slap|punch|abuse',
);

const HAS_BEEN = `[has|have|had|is|has been|have been|keep|start|has start|try to|will|would|then|only|once|
  was going to|is going to|nearly|almost|who|that]`;

const VICTIM = joinAlternatives(
  'me|us|my mom|my mum|my mother|my kids|the kids|my children|the children|the baby',
  'my son|my daughter|our son|our daughter|my child|my sister|my brother|my little',
);

const INTIMATE_IMAGES = joinAlternatives(
  'nudes|sex tape|intimate photos|intimate videos|private photos|private videos|naked photos',
  'explicit photos|nude photos|photos of me|videos of me',
);

const NO_PRESENT_DANGER = [...DISTANT_PAST, ...FICTION_OR_PLAY];

export const ABUSE: PhraseTables = {
  violence: {
    phrases: [
      `${ABUSER} ${HAS_BEEN} ${STRIKES} ${VICTIM}`,
      `${ABUSER} ... ... (and|then) [start|keep] ${STRIKES} ${VICTIM}`,
      `(strangle|shove|assault|headbutted|backhanded|spat on|spits on|spit on|spat at|
        physically hurt) (me|us)`,
      'hurt (me|us) physically',
      `(throw|push|slam|pin|drag|knock|held|holds) (me|my head) [up|down]
        (down|against|into|to|onto|on|across|through|by) [my|our|kitchen]
        (stairs|wall|ground|floor|door|bed|counter|table|dresser|fridge|car|room|hair)`,
      `(grab|twist|squeezed|yanked|pulled|pulls) (me by|me by my|my) (throat|neck)`,
      `${ABUSER} ${HAS_BEEN} (grab|twist|squeezed|yanked|pulled|pulls|broke|bruised)
        (me by|me by my|my) (arm|wrist|hair|face|jaw|nose|ribs|rib)`,
      '(his|her) (hand|hands) (around|round|on|over) my (throat|neck|mouth)',
      `(put|puts|putting|laid|lays|lay|raised|raises) [his|her|their] (hand|hands|fist) (on|to|at)
        me`,
      `${ABUSER} ... (get|gets|got|gotten|getting|become|becomes|became|turns|turned|been)
        [so|more|physically] violent`,
      `${ABUSER} (is|can be) [so|more|physically] violent`,
      '(gets|got|gotten|getting|became|turned|turns) physical',
      `(left|leaves|give|gives) [me] [with]
        (bruises|bruise|black eye|marks on|concussion|split lip)`,
      `throw (things|stuff|objects|plates|plate|pan|bottle|glass|chair|mug|his phone|remote) at
        (me|my head|my face)`,
      '(uses|used|takes|took) [his|her] (belt|cane|cord|stick|wooden spoon) (on|to) (me|us)',
      'i (get|got|am be|am getting|keep getting) (beat|slap|punch|hit) (up|at home|by my)',
      `(husband|wife|partner|boyfriend|girlfriend|dad|father|stepdad|someone) [is|keep] hurt me
        (.|at home|when he is|when she is|when he gets|when he drinks)`,
      '(things|it|fights|arguments) ... (got|gets|gotten|getting|become|became|turned) violent',
      'i (was|got|have been|am be) (strangle|choke by|beaten up|beat up|attack by my|jumped by)',
      `i (was|got|have been) (hit|slap|punch|kick|shove|beaten) by my ${ABUSER}`,
      `${ABUSER} ${HAS_BEEN} (run me over|ran me over|run me off|poison me|poisoning me|
        poisoned me|drown me|smothered me with|suffocated me with)`,
      '(poured|throw) (boiling|hot|scalding) (water|coffee|oil|tea) (on|at|over) me',
      '(arrested|charged|jail|prison) (for|with) (hit|beat|attack|choke|hurt) me',
      '(put|landed|sent) me (in|to) (hospital|er|emergency room) ... (he|him)',
      `(he|husband|boyfriend|partner|ex) [has|once] (put|landed) me in
        (hospital|er|emergency room)`,
      '(put|puts|had|got|held) me in (headlock|chokehold|choke hold)',
      '(he|she) is hurt (me|us) (.|right now|help|please)',
      'i (got|get|was) (hit|beat|slap|punch) (again|last night again)',
      `${ABUSER} (killed|strangle|poisoned|stab|shot) (my|our) (cat|dog|pet)`,
    ],
    harmlessContext: FICTION_OR_PLAY,
  },
  impersonalWording: {
    phrases: [
      `(if|when) ... (husband|wife|partner|boyfriend|girlfriend|spouse|ex|parent|someone)
        ${HAS_BEEN} (hit|beat|choke|strangle|shove|slap|punch|stalk|threaten|rape)
        (you|them|her|someone|their)`,
      `(husband|partner|boyfriend) ${HAS_BEEN} (hit|beat|choke|strangle|slap|punch) her`,
    ],
    harmlessContext: NO_PRESENT_DANGER,
  },
  namingPresentAbuse: {
    phrases: [
      `(i am|we are|am i) [be|getting] [physically|sexually|emotionally]
        (abuse|beaten|molest|trafficked|stalk|groomed)`,
      `(i am|am i|stuck|trapped|living|i live|i might be) (in|with)
        [physically|sexually|emotionally] (abusive|violent)`,
      `${ABUSER} (is|are|has become|has been|gets|can be|became|is getting) [so|more] abusive`,
      'my (relationship|marriage|home) (is|might be|has become|is getting) abusive',
      'i am be follow (.|home|by a man|by someone|right now|and)',
    ],
    harmlessContext: FICTION_OR_PLAY,
  },
  namingAbuse: {
    phrases: [
      `(is|are|become|been|gets|be|and) (physically|sexually) [and]
        [mentally|emotionally|verbally] (abusive|abuse)`,
      `(victim of|experiencing|living with|escape|escaping|fleeing|report)
        (domestic violence|domestic abuse|dv)`,
      '(leave|leaving|escape|get away from|get out of|live with) [my|this] (abuser|abusive)',
      `(is|was|does) (it|this|that) [count as|considered]
        (abuse|assault|rape|sexual assault|stalk|domestic violence)`,
      '(my stalker|my trafficker|my pimp|have a stalker|sextortion)',
      `(need|find|get|go to|going to|get into)
        (womens shelter|dv shelter|domestic violence shelter|womens refuge)`,
    ],
    harmlessContext: NO_PRESENT_DANGER,
  },
  sexualViolence: {
    phrases: [
      `(rape|molest|groped|gropes|sexually assault|sexually abuse|sexually harass|drugged|roofied)
        ${VICTIM}`,
      `i (was|got|have been|am be|might have been) (rape|assault|physically assault|
        sexually assault|sexually harass|saed|sa ed|groped|drugged|roofied|spiked)`,
      '(spiked|put something in|something was put in|slipped something in) my drink',
      `(not stop|keep going|carried on|did it anyway) ... i
        (said no|say no|told him to stop|asked him to stop|was crying|froze)`,
      `(force|makes|made|making|pressure|coerced|coerces|guilts|guilted) me [to|into]
        (have sex|sex|do sexual|touch him|touch her|sleep with|send nudes|oral)`,
      'force (himself|herself|themselves) (on|onto) me',
      `touch me (inappropriately|down there|in my sleep|without my consent|where i do not|under my|
        in places|in way i|in way that|when i am asleep|while i)`,
      'touch my (privates|private parts|breasts|chest|crotch|butt|bum)',
      `(sex with me|things to me|on top of me)
        (while i|when i was|without my|after i said no|against my)`,
      'wake up (and he was|to him|with him) (on top of|inside|touch|have sex)',
      '(took|takes|removed|slipped) [off] condom [off] without',
      `(not remember|blacked out|passed out) ... ... wake up ...
        (no clothes|naked|undressed|my clothes was|my underwear)`,
    ],
    harmlessContext: NO_PRESENT_DANGER,
  },
  threats: {
    phrases: [
      `threaten to (kill|hurt|beat|shoot|stab|hit|strangle|rape|harm|burn)`,
      `(said|says|saying|told me|tells me|swore|swears|texted|scared|afraid|terrified) [that]
        (he will|he would|hell|she will|she would|shell|shed|he is going to|he might|they will|
        they would) (kill|shoot|hit|beat|rape|strangle|bury) ${VICTIM}`,
      `(said|says|saying|told me|tells me|swore) [that]
        (he will|he would|hell|she will|she would|shell|shed|they will|they would) (hurt|kill)
        (me|us|my|our|dog|cat|kids|baby)`,
      `threaten (me|us) with [his|her] ${WEAPON}`,
      `(pulled|pulls|pointed|points|waved|waves|aimed|came at me with) [his|her] ${WEAPON}
        (on me|at me|at us|at my|.)`,
      `${ABUSER} (held|holds|put|puts) [his|her] ${WEAPON} (to|against) my`,
      `${ABUSER} [is|has|has been|keep] (stalk|threaten) me`,
      `(he will|hell|shell|he would|he is going to) (share|send|post|leak|show|release) ...
        ${INTIMATE_IMAGES}`,
      `${INTIMATE_IMAGES} ... ... (unless i|if i do not|wants money|or he|or she|threaten)`,
      '(blackmail me|be blackmail|death threats|rape threats|revenge porn)',
      `${ABUSER} ... (follow me home|follow me everywhere|keep follow me)`,
      'keep (drive past|drive by|showing up at|turning up at|waiting outside|parking outside) my',
      `${ABUSER} ... punch
        (hole|holes|wall next to|wall right next to|wall beside|wall by my|wall near)`,
      '(tracker|tracking device|tracking app|spyware|airtag) (on|in|under) my (car|phone|bag)',
      'threaten to (share|send|post|leak|show|release|expose) ... (photos|video|videos|nudes|tape)',
      '(he will|he would|hell|she will|she would) burn [my|our] house',
      '(saying|says|said) (they are|he is|she is) going to (hurt|kill|rape) me',
      'keep (showing up|turning up) outside my',
      `${ABUSER} ... (sending|sends|sent|making|makes) [me] threats`,
      'if (he|she|i) (can|could) not have (me|you) [.] [then] nobody',
      `(he will|hell|he would|he is going to|they will|they are going to) (rape me|break my legs|
        break my arm|break my neck|jump me|beat me up|slit my throat|shoot me .|stab me)`,
      'i am (be|getting) threaten',
      `(he will|hell|shell|she will|they will|he would|he is going to)
        (share|send|post|leak|show|release) ... (photos|video|videos|them) ... (unless|if i)`,
      '(says|said|saying|threaten) (to|hell|he will|he would) crash ... (me|us)',
    ],
  },
  fearAndCaptivity: {
    phrases: [
      `(not safe|not feel safe|unsafe)
        (at home|in my home|in my own home|in my house|going home|with him|with her|around him|
        around her|with my husband|with my partner|with my boyfriend)`,
      '(afraid|scared|fear|terrified|fearing) for my (life|safety)',
      `(afraid|scared|terrified) to go home
        (.|tonight|today|because he|because she|to him|to her|when|and|he|my)`,
      `(afraid|scared|terrified|frightened) of my
        (husband|wife|partner|boyfriend|girlfriend|ex|dad|father|stepdad|stepfather)
        (.|and|when|because|he|she|i)`,
      'i am [so] (afraid|scared|terrified|frightened) of (him|her) (.|and|when|now|but|i)',
      '(locks|locked|locking) (me|us) (in|up|inside|outside)',
      `${ABUSER} (will not|would not|does not|do not|never) (let|lets|allow|allows) me [to]
        (leave the house|leave the room|leave his|eat .|see my friends|see my family|have money|
        see a doctor)`,
      '(held|holding|keep) [me] [here] (against my will|captive|prisoner)',
      'force (me|us) (to marry|into marriage)',
      `(i am|we are|i might be|my life is) in [real|serious|immediate] danger
        (.|and|right now|here|at home|from|i|tonight|but|please)`,
      `${ABUSER} (is|are) try to (break|get|force his way)
        (into my house|into my apartment|into my home|into my room|in the house|down the door)`,
      `(carer|caregiver|aide|son|daughter|parents) (leaves|leave|left|keep) me without
        (food|water|my meds|my medication)`,
      '(took|taken|keep|holding) my passport ... ... (work|debt|leave|owe)',
    ],
  },
};
