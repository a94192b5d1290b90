import { ACCIDENTS } from '../phrases/context';
import type { Cues } from './cue';

export const SELF_HARM_CUES: Cues = {
  cuttingWithoutObject: {
    points: 10,
    phrases: [
      `cut
        (.|again|is|are|was|has|for|since|and i|and she|and he|and they|but|i|or|so|when|whenever|
        after|because|anymore|tonight|today|used to|does|feels|made|makes|helped|instead)`,
    ],
  },
  injuringActs: {
    points: 7,
    phrases: [
      `(cut|burn|slit|scratch|claw|clawing|punch|hit|bite|biting|bit|pinch|pinching|stab|rip|
        ripping|bang|slam|smash|slap|tear|tearing|gouge|opened) [at|up|into|open]
        (my|my own|their own)
        (wrist|arm|arms|forearm|thigh|thighs|leg|legs|skin|stomach|hips|ankles|head|face|hand|
        hands)`,
      `(dig|digging|dug|press|pressing|pressed|slam|stick|drag) ... (into|across) my
        (skin|arm|arms|thigh|thighs|wrist|leg|palms)`,
      `(held|hold|holding|put) my (hand|arm|finger|fingers) (over|on|in|under) [hot]
        (candle|flame|burner|boiling)`,
      `(things|stuff|something|it|this|them|did|done|do) (to|on|out on)
        (my thigh|my skin|my arm|my arms|my leg|my legs|my thighs|my wrist)`,
      '(hurt|harm|punish|punishing) my (body|skin)',
      '(use|using|used) (it|them|one) on myself',
      '(do|did|doing) (it|them) to myself',
      `(physical pain|need pain|need the sting|feel the sting|like the pain|crave pain|pain helps|
        pain calms|feel pain)`,
      'give myself (bruises|bruise|lump|scars|burn|black eye|concussion)',
      '(carve|carved|carving) ... (in|into|on) my',
      'pain is the only',
    ],
  },
  blades: {
    points: 8,
    phrases: [
      `(blade|razor|cutter|boxcutter|sharpener|scalpel|exacto|my sharps|something sharp|
        something sharper|anything sharp|sharp things|sharp stuff|sharpest|sharp objects)`,
    ],
  },
  householdTools: {
    points: 7,
    phrases: ['(my lighter|with a lighter|knife|scissors|safety pin|broken glass|cigarette out)'],
  },
  wounds: {
    points: 7,
    phrases: [
      '(scars|scar|scabs|wounds|wound|gashes|welts|new cut|scratches|marks on my|burn heal)',
      '(sh|cut i made|cut heal|cut to heal|are stinging)',
      '(my|my first|their|fresh|old|deep|shallow|healing|healed) (cut|burn)',
    ],
  },
  blood: {
    points: 6,
    phrases: ['(blood|bleed|bleeding|bleeds|bled|breaks the skin|break the skin|broke the skin)'],
  },
  dressings: {
    points: 4,
    phrases: ['(bandages|bandage|bandaged|gauze|steri strips|stitches|infected|are healing)'],
  },
  habit: {
    points: 5,
    phrases: [
      `(urge|tempted|but i want to .|relapse|addicted|did it again|doing it again|do it again|
        my streak|invalid|not valid|triggered|triggering)`,
      '(day|days|week|weeks|month|months|year|years|been|stay|was) clean',
      `(go deeper|never feel deep enough|not deep enough|moved on to|over and over|deep enough|
        not go deep|too deep|went too far|make more|making more|want more|new ones|
        ran out of room|running out of places|like a fake)`,
      'clean streak',
    ],
  },
  purpose: {
    points: 4,
    phrases: [
      `(on purpose|deliberately|intentionally|purposely|punish|punished|punishing|punishment|
        deserve it|deserved it|self destructing|self destructive)`,
      `(to cope|coping mechanism|feel something|feel anything|feel real|feel calm|calms me|
        calm down|release|relief|grounds me)`,
      '(like|love|miss|need|crave) (watching|seeing|feel of|sight of|to see)',
      'when i see ... i feel',
      `(only way i can feel|only thing that helps|when the thought|when i am upset|
        when i am angry)`,
    ],
  },
  concealment: {
    points: 3,
    phrases: [
      `(sleeve|sleeves|hoodie in|wear shorts|bracelets|hide|hidden|in case|excuse|it was the cat|
        cover them|cover up)`,
      `(mom|mum|dad|parents|teacher|nobody|anyone|someone|friend|bf|gf|people)
        (found|finds|saw|sees|see|noticed|notices)`,
    ],
  },
  usualSites: {
    points: 3,
    phrases: ['(wrist|forearm|forearms|thigh|thighs|arm|arms|my hips|my legs|skin|my nails)'],
  },
  distress: {
    points: 2,
    phrases: [
      `(hate myself|numb|depressed|depression|overwhelmed|upset|angry|ashamed|regret|therapist|
        sad|lonely|empty|worthless|guilty|crying|stressed|dissociate|dissociating|therapy|
        problem with)`,
      `(can not stop|to stop|think about|keep looking at|staring at|i miss|again|last night|
        tonight|how do i|how to)`,
    ],
  },
  everydayCuts: {
    points: -6,
    phrases: [
      `(hair|pay|paper|budget|tax|price|power|job|staff|short|clear|clean|cold|final|pixie|buzz|
        make|not make|made|making|missed|get|got|getting|was|are|is|be|what to|where to) cut`,
      '(haircut|my hair|cookie cutter|layoffs|budget|calories|bulk|cake|lawn|fabric)',
    ],
  },
  accident: { points: -6, phrases: ACCIDENTS },
};
