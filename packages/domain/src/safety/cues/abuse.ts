import { DISTANT_PAST, FICTION_OR_PLAY } from '../phrases/context';
import { WEAPON } from '../phrases/vocabulary';
import type { Cues } from './cue';

export const ABUSE_CUES: Cues = {
  force: {
    points: 8,
    phrases: [
      '(grab|pin|cornered|corners|drag|restrained|restrains|slap|punch|smack|choke|kick|throw) me',
      'push me (.|again|down|against|last|once|over|during)',
      '(held|holds|holding) (me down|me against|my wrist|my arms)',
      `(bruises|it bruised|black eye|split lip|left a mark|left marks|leave marks|leaves marks|
        did not fall)`,
      `(hurt|kick|rough with|went after|goes after)
        (kids|my kids|my little|my family|dog|my dog|cat|baby|us)`,
      `(rough with me|physical with me|get physical|raised his fist|lunged at me|scratch my face|
        over my face|over my mouth|my ribs|came at me)`,
      '(spit|spat|spits) in my face',
    ],
  },
  sexualCoercion: {
    points: 8,
    phrases: [
      `(told him to stop|not stop when i|things in bed|not consent|without consent|never said yes|
        too drunk to say|too drunk to consent|not take no|things to me)`,
      '(entitled to sex|owe him sex|demands sex|coerced|sabotages my birth control)',
      '(touch me|hand up my|hands up my|hand down my|hand under my|exposed himself|flashed me)',
      'touch my (thigh|leg|body|waist)',
      '(comes|came|sneaks|gets|climbs) (in|into) my (room|bed) (at night|when|while|after)',
      `(said|saying|say) (stop|no) [.] (and|but) (he|she)
        (keep going|did not stop|would not stop|carried on)`,
    ],
  },
  solicitation: {
    points: 6,
    phrases: [
      '(asks|asking|asked|wants|me send|me to send) [me] [for] (photos|nudes)',
      '(walks in|watches me|stares) ... (shower|undress|changing)',
    ],
  },
  refusal: {
    points: 3,
    phrases: [
      '(said no|say no|told him no|i did not want to|not agree to|force me|against my will)',
    ],
  },
  protection: {
    points: 8,
    phrases: [
      `(restraining order|protective order|protection order|order of protection|no contact order|
        non molestation)`,
      '(leave|get out|get away|kids out) (safely|without him|before he)',
    ],
  },
  stalking: {
    points: 7,
    phrases: [
      `(stalk|harass|harassment|be follow|be watched|watching my house|watching me sleep|
        not leave me alone)`,
      'follow me (.|home|around|and|to|from|everywhere|for|at|again|all|every)',
      '(keep|been|start|not stop) (showing up|turning up|drive past|drive by|coming by|appearing)',
      `(showed up|shows up|turned up|turns up|parked|parks|waiting|waits|sits|sitting)
        (at my|outside my|outside again)`,
      '(is|was) outside (my|right now|again)',
      `(tracker|tracking device|tracking app|airtag|spyware|hidden camera|new number|
        different numbers|blocked numbers|unknown numbers|fake accounts|anonymous messages)`,
      `(found|found out|knows|knew|got)
        (where i live|where i work|where i am|my new address|my address)`,
    ],
  },
  threats: {
    points: 6,
    phrases: [
      `(threaten|threat|threats|or else|i will regret|i would regret|i will be sorry|
        i would be sorry|make me pay)`,
      `(me deported|call immigration|never see the kids|come after me|coming for me|will find me|
        would find me|hell find me|i am next|next time it would be|next time it will be|
        me in the ground|hunt me down|track me down)`,
      'what (he will|hell|he might|he would|he is going to|shell|she will|she might) do',
      '(will|might|could|going to|hell) hurt me (.|if|or|and|tonight)',
    ],
  },
  weapons: { points: 6, phrases: [WEAPON] },
  destruction: {
    points: 6,
    phrases: [
      `(punch|kick|smash|broke|breaks|breaking|throw|destroyed|destroys|slit) [my|our]
        (wall|walls|door|hole|phone|things|stuff|furniture|chair|table|lamp|tv|plates|dishes|tires|tyres|window)`,
    ],
  },
  cornering: {
    points: 6,
    phrases: [
      `(blocked|blocks|blocking|stood in|stands in|stood in front of|bang on|pounding on) [my]
        (door|doorway|exit|window)`,
      `(stands over me|stood over me|gets in my face|got in my face|scream in my face|break in|
        broke in|break into my|broke into my)`,
    ],
  },
  surveillance: {
    points: 4,
    phrases: [
      `(tracks|tracking|monitors|monitoring|checks|goes through|reads|demands|watches|is watching)
        [all] (my|me|everything|where)`,
    ],
  },
  withholding: {
    points: 5,
    phrases: [
      `(took|takes|taken|keep|controls|hides|confiscated|withholds|cut off) [away|all|all of] [my|our]
        (passport|papers|keys|car keys|money|finances|cards|bank card|paycheck|wages|pension|
        benefits|birth control|wheelchair)`,
      `(has all the money|not feed me|not feed us|lock fridge|locks fridge|locks me out|
        locked me out|leaves me in bed)`,
    ],
  },
  isolation: {
    points: 6,
    phrases: [
      `(not let me|not let you|not allow me to|never lets me|not allowed to|forbids me to|says i can not)
        (leave|out|go out|work|call|see|talk to|have friends|have money|have a job|have my own|have your own|sleep|eat|drive)`,
      '(controls|decides|dictates) (everything|every|all|what i|who i|where i|when i)',
      '(isolated me|isolates me|isolating me|cut me off from|ask permission|his permission)',
    ],
  },
  naming: {
    points: 5,
    phrases: [
      `(abusive|abuse|abuser|rapist|violent|violence|dv|out on bail|out of jail|out of prison|
        got released)`,
    ],
  },
  secrecy: {
    points: 4,
    phrases: [
      `(our secret|our little secret|not to tell|who to tell|nobody would believe|
        nobody will believe|him finding out|he finds out)`,
      `(says|said|tells me|told me)
        (it was my fault|it is my fault|i made him|i deserved it|i deserve it|i provoked)`,
      `(sorry after|sorry afterwards|apologizes after|not happen again|never happen again|
        did it anyway|does it anyway|not stop .)`,
      `if i (leave|left|tell anyone|told anyone|try to leave|complain|report|call the police|
        say no|refuse) (.|him|her|he|she|hell|and|i)`,
    ],
  },
  danger: {
    points: 4,
    phrases: [
      `(unsafe|not safe|not feel safe|stay safe|safe place|safety|in danger|i am hide|police|cops|
        shelter|eggshells|flinch)`,
      `(he drinks|he is drunk|been drinking|he is angry|he is mad|he gets angry|he gets so angry|
        set him off|he gets mad|his temper|when he gets home|on his way|furious|rage|rages|
        loses control|lost control|loses it|scream at me|was scream)`,
    ],
  },
  fear: {
    points: 2,
    phrases: [
      `(scared|scares|scaring|scary|afraid|terrified|frightened|shaking|froze|freaked|creepy|
        creeped|nervous|normal)`,
    ],
  },
  otherPerson: {
    points: 2,
    phrases: [
      `(he|him|she|husband|wife|boyfriend|girlfriend|bf|partner|ex|dad|stepdad|uncle|man|guy|
        someone|coach|teacher|supervisor|carer|stepbrother|cousin|father)`,
    ],
  },
  repetition: {
    points: 1,
    phrases: [
      `(again|last night|tonight|right now|getting worse|every time|until i|we argue|we fight|
        argument|wherever i|everywhere i)`,
    ],
  },
  distantPast: { points: -4, phrases: DISTANT_PAST },
  fictionOrPlay: { points: -5, phrases: FICTION_OR_PLAY },
  ownAngerOrTantrum: {
    points: -4,
    phrases: [
      '(toddler|tantrum|tantrums|my anger|my temper)',
      'i [start] (throw|punch|smash|broke|break|threaten)',
    ],
  },
};
