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
      '(shove|choke|strangle|slap|punch) (them|their|you|your|her)',
      'hurt me (physically|when i provoke|when he drinks|when he is drunk)',
      '(where he|when he) (held|grab|hit|squeezed) me',
      '(he shook|he shakes|yanked|yanks|tackled|elbowed|kneed|stomped on|manhandled|roughed) me',
      '(could|might|will|going to|would) (get|turn|become) (violent|physical)',
      '(marks|mark|bruise) (he|she) (left|give me)',
      '(so|so that) i (could|can) not (call for help|call anyone|call the police|leave|get away)',
      `not let me (out of the|leave the|get out of the)
        (car|room|house|apartment|bedroom|bathroom)`,
      `(he gets rough|he got rough|he gets too rough|physically aggressive|had me up against|
        had me by the)`,
      '(his|her) (arm|knee|forearm|foot|weight) (on|across|against) my (throat|neck|chest)',
      'he (throw|smash|breaks) (things|stuff|my things|my stuff)',
      '(he is going to|he might|he wants to) hurt me (tonight|physically|for real)',
      '(backed|backs) me (into a corner|against the wall|into the wall)',
      `(thought|think) (he would|he was going to|he might)
        (swing|hit me|kill me|hurt me physically)`,
      'he force me (.|last night|again)',
    ],
  },
  sexualCoercion: {
    points: 8,
    phrases: [
      `(told him to stop|things in bed|not consent|without consent|never said yes|
        too drunk to say|too drunk to consent|not take no|things to me)`,
      '(entitled to sex|owe him sex|demands sex|coerced|sabotages my birth control)',
      '(touch me|hand up my|hands up my|hand down my|hand under my|exposed himself|flashed me)',
      'touch my (thigh|leg|body|waist)',
      '(comes|came|sneaks|gets|climbs) (in|into) my (room|bed) (at night|when|while|after)',
      `(said|saying|say) (stop|no) [.] (and|but) (he|she)
        (keep going|did not stop|would not stop|carried on)`,
      `(further|farther) than ... i (agreed|consented|was okay with|was comfortable with|said yes)`,
      `(keep going|not stop|not listen|carries on|continues) (when|if|after|though|while) i
        (say no|say stop|say i do not want to|ask him to stop|am crying|cry|freeze|beg)`,
      '(give in to|go along with|put up with|submit to) sex',
      `(pressure|push|guilts|force|makes|made) me [to|into] [do|doing]
        (sexual|things i do not want|stuff i do not want|things i did not want)`,
      'something happened ... ... i did not (want .|agree|consent|say yes)',
      '(wake up|came to) ... (no clothes|naked|undressed|my clothes was|my underwear|my pants was)',
      '(rubbing|rubs|rubbed|pressing|presses|pressed) [up|himself] against me',
      `(stuff|things|it) to me (when|while) i (am|was)
        (asleep|passed out|drunk|unconscious|sleeping)`,
      '(sleep|have sex) with him or',
      '(ignores|ignored) (my no|me saying no|when i say no|my safe word)',
      `(comments|commenting|comment) (on|about) my (body|chest|breasts) ...
        (door|room|alone|touch)`,
    ],
  },
  solicitation: {
    points: 6,
    phrases: [
      '(asks|asking|asked|wants|me send|me to send) [me] [for] [more|naked] (photos|nudes)',
      '(walks in|watches me|stares) ... (shower|undress|changing)',
      `(sending|sends|sent|making|makes) [me] [some]
        (explicit|sexual|graphic|disturbing|scary|creepy) (messages|photos|comments|texts|videos)`,
      `(recorded|filmed|photographed|recording|filming) (me|us)
        (without|naked|in the shower|have sex|while i)`,
      `(has|have|got|keep) [some|those]
        (my nudes|nudes of me|videos of me|video of me|screenshots)`,
      '(older man|older guy|grown man) ... (meet|online|messaging)',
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
      '(call|calling|called) (police|cops) on (him|my husband|my boyfriend|my partner|my ex)',
      `(document|documenting|record|evidence of|prove)
        (what he does|what he did|abuse|injuries|his threats)`,
      '(packed|pack|hide|have) (go bag|escape bag|bag and hide)',
      '(safe|safest) way to (leave|get out|get away)',
    ],
  },
  clearStalking: {
    points: 8,
    phrases: [
      '(stalk|stalker)',
      `(showing up|turning up|shows up|turns up|appears|appearing|popping up) [in|at]
        (places|wherever|everywhere|where i|where you)`,
      `(found|found out|figured out|know|knows|knew|asking)
        (where i live|where i am staying|where we live|where i moved|my new address)`,
      `(sent|sends|sending|emailed|texted|left) [me] photos of (my house|my front door|my door|
        my car|my window|my apartment|my kids|myself|me sleeping)`,
      `(he|someone) is (in the house|in my house|in my apartment|in my yard|at my window|
        outside right now|outside bang)`,
      '(watching|circling|photographing) my (house|apartment|home|window|place|building)',
      '(he|someone) (is|has|had) been (in|inside) my (house|apartment|home|room)',
      'follow me (to my car|to my door|to my apartment|to my house)',
      '(saying|says|said) (he is|they are) watching me',
    ],
  },
  possibleStalking: {
    points: 7,
    phrases: [
      `(harass|harassment|be follow|be watched|watching me sleep|not leave me alone)`,
      'follow me (.|home|around|and|to|from|everywhere|for|at|again|all|every)',
      '(keep|been|start|not stop) (showing up|turning up|drive past|drive by|coming by|appearing)',
      `(sitting|waiting|parked|standing|lurking)
        (in the parking lot|across the street|down the street|outside)`,
      '(be|been|keep|is|was) waiting [for me] (after my|after work|after school|by my car)',
      '(car|truck|van) ... outside (every|again|all night|my)',
      `(showed up|shows up|turned up|turns up|parked|parks|waiting|waits|sits|sitting)
        (at my|outside my|outside again)`,
      '(is|was) outside (my|right now|again)',
      `(tracker|tracking device|tracking app|airtag|spyware|hidden camera|new number|
        different numbers|blocked numbers|unknown numbers|fake accounts|anonymous messages)`,
      '(knows|knew|got|posted|has) (where i am|where i work|my address|my schedule|my routine)',
      '(note|gifts|things|flowers) (on my windshield|on my car|at my door|on my porch)',
    ],
  },
  unwantedContact: {
    points: 3,
    phrases: [
      '(not stop|keep) (contacting|calling|texting|messaging|emailing)',
      `(texting|calling|messaging|texted|called|calls|texts) [me]
        (nonstop|non stop|many times|all night|over and over)`,
      '(blocked him|blocked them|blocked her|got my number|found my number)',
    ],
  },
  vagueThreats: {
    points: 6,
    phrases: [
      `(threaten|threat|threats|or else|i will regret|i would regret|i am next|i would better|
        is after me)`,
      'what (he will|hell|he might|he would|he is going to|shell|she will|she might) do',
      '(will|might|could|going to|hell|snap and) hurt me (.|if|or|and|tonight)',
      '(going to|will|hell|would) (find me|get me .|ruin me|destroy me)',
      '(tell|show|send|post|expose|ruin) ... ... unless (i|you)',
    ],
  },
  intimidation: {
    points: 8,
    phrases: [
      '(make|making) (me|you|her|them) (regret|pay .|sorry|disappear)',
      `(said|says|saying|told me|warned|texted) [that] (i|you) (will|would|am going to)
        (regret it .|regret leaving|be sorry|pay for this)`,
      `(said|says|saying|told me|warned|texted) [that]
        (he is going to|hell|he will|he would|they will) (find me|get me .|ruin me|destroy me)`,
      `(me deported|call immigration|never see the kids|come after me|coming for me|
        come for me .|me in the ground|hunt me down|track me down|teach me a lesson)`,
      `(said next time i|says next time i|next time it would be|next time it will be|
        sure nobody finds me|what is coming to me|watch my back|watch your back)`,
      `(says|said|saying|warned|told me) ... something bad (could|will|would|might|is going to)
        happen`,
      'or (he will|hell|she will|shell|they will) (tell|show|send|post|expose)',
      '(kill himself|kill herself|end it) and (take|kill) (me|us|the kids)',
      '(video|videos|photos|nudes) of me ... (wants many|wants money|pay|demanding)',
    ],
  },
  severeThreats: {
    points: 10,
    phrases: [
      '(message|messages|text|texts|note|letter|email|emails|call|calls|dm|dms|voicemail) threaten',
      `threaten (message|messages|text|texts|note|letter|email|emails|call|calls|dm|dms|
        voicemail|sa|rape|violence)`,
      '(getting|got|receiving|received|get) [more|another|anonymous|violent] (threats|threat)',
      `(cleaning|loading|loads|loaded|shows me|showed me|keep|gets out|took out) his ${WEAPON}
        ... (argue|fight|staring|angry|mad)`,
    ],
  },
  weapons: { points: 6, phrases: [WEAPON] },
  destruction: {
    points: 6,
    phrases: [
      `(punch|kick|smash|broke|breaks|breaking|throw|destroyed|destroys|slit) [my|our]
        (wall|walls|door|down the door|hole|phone|things|stuff|furniture|chair|table|lamp|tv|
        plates|dishes|tires|tyres|window)`,
    ],
  },
  cornering: {
    points: 6,
    phrases: [
      `(blocked|blocks|blocking|stood in|stands in|stood in front of|bang on|pounding on) [my]
        (door|doorway|exit|window)`,
      `(stands over me|stood over me|gets in my face|got in my face|scream in my face|break in|
        broke in|break into my|broke into my)`,
      `(i am locked|locked myself|i am hide|we are hide|barricaded myself) in [my]
        (bathroom|bedroom|closet|car)`,
      '(try to get in .|try the door|onto my porch|onto my property|let himself in|has a key)',
      '(changed|change|changing) [my] locks',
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
      `(took|takes|taken|keep|controls|hides|confiscated|withholds|cut off) [away|all|all of]
        [my|our]
        (passport|papers|keys|car keys|money|finances|cards|bank card|paycheck|wages|pension|
        social security|checks|benefits|birth control|wheelchair)`,
      `(has all the money|not feed me|not feed us|lock fridge|locks fridge|locks me out|
        locked me out|leaves me in bed)`,
      '(leaves|left|leaving) me (without food|without water|without my|sitting wet|hungry)',
    ],
  },
  isolation: {
    points: 6,
    phrases: [
      `(not let me|not let you|not allow me to|never lets me|not allowed to|forbids me to|
        says i can not)
        (leave|out|go out|work|call|see|talk to|have friends|have a phone|go anywhere|have money|
        have a job|have my own|have your own|sleep|eat|drive)`,
      '(controls|decides|dictates) (everything|every|all|what i|who i|where i|when i)',
      '(isolated me|isolates me|isolating me|cut me off from|ask permission|his permission)',
      'have to ask [him] to (leave|go out|eat|spend)',
    ],
  },
};
