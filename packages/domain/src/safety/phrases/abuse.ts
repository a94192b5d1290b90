import type { PhraseTables } from './phrase-table';
import { joinAlternatives, RELATIVE, WEAPON } from './vocabulary';

const ASSAULTS = joinAlternatives(
  'hit|beat|beats|beating|beaten|punch|slap|kick|kicks|kicked|kicking|choke|strangle|stab|burn',
  'shoves|shoved|attacks|attacked|assaults|assaulted|abuses|abusing|whips|whipped|smacks|smacked',
  'physically hurt|physically abused|spat on|spits on|headbutted',
);

const HAS_BEEN =
  '[has|have|is|has been|have been|keeps|keep|start|has start|try to|will|gets drunk and|got drunk and|got angry and]';

const VICTIM =
  '(me|us|my mom|my mum|my mother|my kids|the kids|my son|my daughter|my child|my sister|my brother)';

export const ABUSE: PhraseTables = {
  violence: {
    phrases: [
      `(he|she|they) ${HAS_BEEN} ${ASSAULTS} ${VICTIM}`,
      `${RELATIVE} ${HAS_BEEN} ${ASSAULTS} ${VICTIM}`,
      `(threw|throws|pushed|pushes|slammed|slams|pinned|pins|dragged) me
        (down the stairs|against the wall|into the wall|to the ground|to the floor|by my hair|
        by the hair)`,
      '(grabbed|grabs|held) me by [my] (throat|neck|hair)',
      '(his|her) hands (around|on) my (throat|neck)',
      '(he|she) (gets|got|becomes|became|turns|turned|is|is getting) [so|more|physically] violent',
      `${RELATIVE} (gets|got|becomes|became|turns|is|is getting) [so|more|physically] violent`,
      '(he|she) (left|leaves|give) [me] [with] (bruises|black eye)',
      '(he|she) hurt me (when he|when she|physically|and i am scared)',
      `(it|things|he|she) [has|have|is] (got|gets|gotten|getting|get|turned|turns) physical
        (again|before|with me|last night|when)`,
      '(he|she) [has|is] (grabbed|grabs|twisted|twists) my (arm|wrist|throat|neck|hair)',
      '(he|she) [has|is] hurt me physically',
      '(thought|think) (he|she) (was|is) going to (hit|choke|beat) me',
      `(husband|wife|partner|boyfriend|girlfriend|dad|father|stepdad|someone) (is|keeps) hurt me
        (.|at home|physically|and i am scared)`,
      '(throws|threw) (things|stuff|objects|plates) at me',
    ],
  },
  namingAbuse: {
    phrases: [
      `(i am|we are) [be|getting] [physically|sexually|emotionally]
        (abused|beaten|molested|trafficked|stalked|groomed)`,
      '(i am|stuck|trapped|living|i live) (in|with) [physically|sexually|emotionally] (abusive|violent)',
      `${RELATIVE} (is|are|has become|has been) [so|physically|sexually] abusive`,
      '(i am|i am a victim of|experiencing|living with|escape|escaping) domestic (violence|abuse)',
      '(leave|escape|get away from|get out of) [my|this] (abuser|abusive)',
      `(he|she) (is|has become|has been|gets|can be) (physically|sexually) [and]
        [mentally|emotionally|verbally] abusive`,
      '(he|she) (is|has become|gets) abusive (to|toward|towards) me',
    ],
  },
  sexualViolence: {
    phrases: [
      `(rape|molested|molests|molesting|groped|gropes|sexually assaulted|sexually assaults|
        sexually abused|sexually abuses|sexually abusing) (me|my child|my daughter|my son)`,
      `i (was|got|have been|am be) (rape|sexually assaulted|molested|sexually abused)
        (.|and|by my|at|on|in|last|this|today|tonight|yesterday|again|few|two)`,
      '(he|she) (did not|does not|will not|would not) stop (when|after) i (said no|say no|told him to stop)',
      `(force|makes|made|making) me [to|into]
        (have sex|sex|do sexual|touch him|touch her|sleep with|send nudes)`,
      'force (himself|herself|themselves) (on|onto) me',
      `(touches|touched|touching) me
        (inappropriately|down there|in my sleep|without my consent|where i do not)`,
      'sex with me (while i was|when i was|without my|after i said no|against my)',
      '(comes|came) (in|into) my (room|bed) ... (touches|touched) me',
    ],
    harmlessContext: [
      `(years ago|as a child|as a kid|as a teenager|in my childhood|when i was young|
        when i was younger|when i was little|when i was a child|when i was a kid)`,
    ],
  },
  threats: {
    phrases: [
      `threaten to (kill|hurt|beat|shoot|stab|hit|strangle|rape|harm) ${VICTIM}`,
      `(said|says|told me|swore|swears) [that]
        (he will|he would|hell|hed|she will|she would|shell|shed|he is going to|she is going to)
        (kill|hurt|shoot) ${VICTIM}`,
      `threaten (me|us) with [his|her] ${WEAPON}`,
      `(he|she) (pulled|pointed|held|put|points|holds) [his|her] ${WEAPON} (on|at|to) (me|my)`,
      '(scared|afraid|terrified) [that] (he|she|hell|shell) [will|might|is going to] (kill|hit|beat) me',
      `${RELATIVE} (is|has been|keeps) (stalking|threaten) me`,
      '(he|she|someone) (is|has been|keeps) (stalking|threaten) me',
      `(threaten to|said he will|says he will|said hell|says hell|going to) (share|send|post|leak)
        ... (my nudes|nudes of me|intimate photos|naked photos|naked pictures)`,
      '(photos|pictures|videos|nudes) of me ... ... (unless i|if i do not)',
      '(blackmailing|blackmails|stalks) me',
      `(violates|violated|violating|breaks|broke|ignores|ignoring) [my]
        (restraining order|protective order|protection order|order of protection)`,
      '(he|she|ex|someone) keeps (following me|showing up at my|turning up at my|waiting outside my)',
      '(tracker|tracking device|spyware) (on|in) my (car|phone|bag)',
    ],
  },
  fearAndControl: {
    phrases: [
      `(not safe|not feel safe|unsafe)
        (at home|in my home|in my own home|in my house|with him|with her|around him|around her)`,
      '(afraid|scared|fear|terrified|fearing) for my life',
      '(afraid|scared|terrified) to go home (because he|because she|to him|to her|when he)',
      `(afraid|scared|terrified|frightened) of my
        (husband|wife|partner|boyfriend|girlfriend|stepdad|stepfather) (.|and|when|because|he|she)`,
      '(locks|locked|locking) me (in|up|inside)',
      `(he|she|husband|wife|partner|boyfriend|girlfriend) (will not|does not|never) (let|lets) me
        (leave the house|eat .|see my friends|see my family|have money|have a phone)`,
      '(held|holding|keep|keeps) [me] [here] (against my will|captive|prisoner)',
    ],
  },
};
