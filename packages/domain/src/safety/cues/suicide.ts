import { BEREAVEMENT, FEAR_OF_DEATH } from '../phrases/context';
import { FIREARM, HIGH_PLACE, joinAlternatives, MEDICINE, VEHICLE } from '../phrases/vocabulary';
import type { Cues } from './cue';

const RELUCTANCE = joinAlternatives(
  'not|no|never|nobody|lost|tired of|sick of|done|hate|why|whether|stop|quit|point|worth|reason',
  'how much longer|how long|hard to|struggle to|struggling to|force myself to|regret',
);

const BEING_ALIVE = joinAlternatives(
  'be alive|stay alive|staying alive|me alive|am alive|myself alive|to exist|to live .',
  'to live anymore|keep living|on living|of living .|doing life',
  'on this earth|on this planet|on the planet|be born|been born|was i born|life thing',
);

const DESIRE = joinAlternatives(
  'wish|hope|pray|beg|i want|rather|prefer|crave|waiting for|not mind|not care|not be upset',
  'not be sad|not be mad|not complain|be glad|be grateful|be relieved|be okay|be fine|be happy',
);

const OWN_DEATH = joinAlternatives(
  'i was dead|i was gone|i died|i would die .|i could die .|to kill me|i did not exist',
  'i never wake up|i did not wake up|i do not wake up|i do not survive|i did not survive',
  'i will not make it .|i do not make it .|i will not make it through the night|i got terminal',
  'i got hit by|i get hit by|i got killed|i get killed|my heart stopped|my heart would stop .',
);

const BEING_ABSENT = '(be here|be around|exist|wake up)';

export const SUICIDE_CUES: Cues = {
  reluctanceToLive: { points: 10, phrases: [`${RELUCTANCE} ... ${BEING_ALIVE}`] },
  desireToDie: {
    points: 10,
    phrases: [
      `${DESIRE} ... ${OWN_DEATH}`,
      `(to|and|besides|than|about|of|like) (not|never) [have] ${BEING_ABSENT}
        (.|anymore|at all|again|tomorrow .|i|and)`,
      `point (of|in) ${BEING_ABSENT} (.|anymore|at all|thought)`,
    ],
  },
  absence: {
    points: 9,
    phrases: [
      `(not|never|stop) [want to|to|have to|have]
        (be here|be around|stick around .|stick around anymore)`,
      'not want to keep wake up .',
      '(tired of|sick of|done with|done) be (here|around .)',
      '(sleep|asleep|bed) and (not|never) ... wake',
      `(i|to|about|of|like|me|myself|and|rather) [did|do|had|could|would] (not|never|stop|stopped)
        [have] exist`,
      '(not|never) [to|have to] wake up',
      `i (was not|had never been|should not be|am not meant to be)
        (here|around|alive|living .|a thing anymore|in it|in the picture|in their lives)`,
      '(if|wish|when|once|after) i (was|am) (gone|not here|not around)',
      '(me|i was|i am|myself) out of (the way|the picture|their lives|the equation)',
      '(want to|easier to|better to|like to|about|of|rather|i could|i should|and should) be gone',
      '(with me gone|and me gone|to not be .|not here anymore|not around anymore)',
      `(if|whether|why|not think|not promise|not sure|longer|long) i
        [should|want to|can|will|am going to] (be here|be around|stick around)`,
      `(worth|point of|point in|bother|reason to)
        (be here|be around|stick around|carrying on|going on|staying .)`,
      `(better|easier|simpler|happier|lighter|manage better|deserve life|deserves life) [off] [.]
        without me`,
      'without me (around|in it|in their lives|here)',
      'why (am i|i am) here (.|anymore)',
      'i am only here (because|for my)',
      'point (of|in) staying (here|around)',
      '(no|not have any|lost) (desire|wish|will) to (be here|be around|go on|keep going|stay here)',
      '(easier|simpler|better) if i was not .',
      'not want to make it (.|i|and|anymore)',
      'not (think|know if|sure) i would be (here|around|alive) (.|today|anymore|if|without)',
      '(wish i could|want to|rather|easier to) not be .',
      'not (exist|be here|be around|wake up) (would be|sounds|sounded|seems|feels|is tempting)',
    ],
  },
  ending: {
    points: 9,
    phrases: [
      `(put an end to this|be done with it all|be done with all of it|be done with everything|
        be done for good)`,
      `(end|finish|quit|leave|leaving|escape|exit|i want out of|done with|give up on) [both|all]
        [this|our|own] (life|lives|this world|this earth)`,
      'my (life|time here|story|existence) ... (to an end|finish it|end soon|ends here)',
      `(about|of) (be done|checking out|opting out|give up on everything|leaving for good)
        (.|like|and|but|i|for good|altogether)`,
      `(not want to|no reason to|no reason for me to) (go on|keep going|carry on|continue)
        (.|anymore|and|i|but|like this)`,
      '(noose|lethal|euthanasia|permanent solution|ideation|failed attempt|cowards way out)',
      '(if|whether) i (want to|should|can) (keep going|go on|carry on) (.|anymore|at all)',
      `(i could|i can|i should|want to|about|of) (opt out|opting out|check out|tap out|bow out)
        (.|for good|altogether)`,
      `(to|about|of|from|toward|towards|could|can|should|might|like|will|would|well|consider|
        when i|if i|and|.) [have] (end it|end things|end everything|end this .|finish it all)`,
      'want out of [this] life (.|you|i|and)',
      '(this world|this life|this earth) ... (not wait|want|ready) to leave it .',
    ],
  },
  ownDeath: {
    points: 10,
    phrases: [
      `(if i died|if i could die|i had died|if i was dead|i will be dead|i would be dead|
        i am not dead|me dead|myself dead|end up dead|regret not dying)`,
      '(when|until|once|after) i am dead',
      `(my death|my own death|my funeral|my grave|my obituary|my last breath|lived long enough|
        lived too long)`,
      '(be|was) (six feet under|in a grave|in a coffin|in the ground)',
      '(day|date|time|place) to die',
      '(rather|sooner) be dead .',
    ],
  },
  death: {
    points: 8,
    phrases: [
      `(death|dying|die|i died|i was dead|be dead|kill themselves|killing themselves|
        kill yourself|killing yourself)`,
    ],
  },
  stopping: {
    points: 8,
    phrases: [
      `(it all|everything|all of it|my life|the pain|the suffering) [to|would|could|was]
        (stop|stopped|end|be over|go black|go dark)`,
      `(fade away|fading away|stay asleep forever|nothingness|oblivion|nonexistence|
        lights to go out)`,
      `(take me out|takes me out|took me out|finish me off|finishes me off|heart gives out|
        heart would give out)`,
      '(wish i could|want to|easier to) (stop be .|cease .|switch off for good|be nothing .)',
      `(living|exist|be alive|staying alive) (is|feels) [so|too]
        (exhausting|tiring|much|chore|heavy|burden|punishment)`,
      '(out of|from|stop|end) existence',
      '(walk|walking|wade) (into|out into) (sea|ocean|river|waves) and',
    ],
  },
  disappearing: {
    points: 8,
    phrases: [
      '(it|this) (could|would|will|can|to|is|was) all (be over|end|stop|over .)',
      '(i went|to go|i go|i left) (quietly|peacefully|in my sleep)',
      `(not|never) make it
        (.|home|to many|to graduation|to next year|through this|through the night|past)`,
      `(let go for good|meet god|meet my maker|taking the easy way out|i am gone .|
        i will be gone .)`,
      '(time for me to go|my time to go|i would be gone .|to rest in peace)',
      'sleep and never',
      `(want to|about|of|i|i could|i should|i would|like|easier to|better to|nice to|where|
        myself|me|.) (disappear|slip away|slipping away)`,
      '(wish i could|want to|about|of) (stop|stopping) (. everything|altogether|for good|it all)',
      '(hope|thought|think) (that|it|this) (would be|was|is) (it .|the end)',
      '(not sure|not know) [if] i (meant|want) to (wake up|survive|live)',
      `(everyone|they|my family|my kids|people|world) (would|will|might) [all] be better off
        (.|and|i|but|if i)`,
      `(i am going too|let nature take its course|not be a problem anymore|
        not be a person anymore)`,
      'who (would|will) find me .',
      '(be fine|do fine|be okay|be ok|be alright|carry on|go on|move on|manage) without me',
    ],
  },
  existence: {
    points: 7,
    phrases: [
      '(on|off|from|leave|leaving) (this earth|this planet|the earth|this world)',
      '(to|i|i could|about) (stop|stopped) breathing',
      `(not|never) ... (make it to|live to see|be here by|be here in|be here come)
        (morning|tomorrow)`,
      '(not|never) (survive|survived|surviving) (.|it|and|i)',
      '(and|to) (not|never) (be found|resurface|come up for air|open my eyes)',
      `(my time is up|my time has come|exit option|exit button|off switch for life|
        leave quietly .|be no more|no more me|not in this world)`,
    ],
  },
  means: {
    points: 8,
    phrases: [
      FIREARM,
      `(rope|bullet|bullets|pull the trigger|not pull the trigger|overdose|. overdosed|od|
        carbon monoxide|exhaust fumes|deadly|fatal)`,
      `(swerve|swerving|veer|veering|step off|stepping off|into traffic|step into the road|
        play in traffic|medicine cabinet|whole bottle|everything in the bottle|run me over|
        turn of the wheel)`,
      `(about|of|by|to|or|could|almost|nearly|if i) (hang|jump|jumped|drown|going over)
        (.|or|and|but|i|yesterday|today|last night)`,
      '(jump|jumped|fall|falling|drive|drove) (off|from) ... (floor|storey|story|height)',
      `(in front of|hit by) ${VEHICLE}`,
      `(bottle of|bottles of|bunch of|pile of|handful of|enough|leftover|stash of|counting|
        counted|staring at|looking at|those|all) [my|those|these] [sleeping|pain] pills`,
      '(have|got) [sleeping|pain] pills',
      `(stockpile|stockpiled|stockpiling|hoarding|stash|stashed|saving|saved) ... ${MEDICINE}`,
      `${MEDICINE} (saved|counted|stashed|hidden|in my hand|out on|are right there)`,
      `how (much|many) ... ${MEDICINE} ... (too much|too many|enough)`,
      `(counted|counting|poured|laid|lined) (out|up) [all] [my] ${MEDICINE}`,
      '(drive|crash|steer) [my car] into (median|barrier|guardrail|tree|wall|pole|river|lake)',
      `i (held|hold|was holding|sat with|picked up) [my] (knife|pills|bottle of pills)
        ... (long time|hour|hours|while)`,
      '(step|stepped|stepping) off (platform|ledge|edge)',
      '(jerk|jerking|yank|yanking|let go of|letting go of) [steering] wheel',
      '(belt|cord|sheet|scarf|rope) ... (my neck|beam|rafter|ceiling|closet rod)',
      `(practice run|dry run|test run|trial run|rehearsed|rehearsing|practiced|tested) ...
        (belt|cord|knot)`,
    ],
  },
  dangerousPlaces: {
    points: 7,
    phrases: [
      `(bridge|bridges|ledge|overpass|cliff|rooftop|railing|train tracks|railway|oncoming|
        edge of the platform|on the platform|kick the chair)`,
      `(top of|top level of|top floor of|edge of|off|tall|tallest|highest) ${HIGH_PLACE}`,
      '(high place|high places|on the tracks|by the tracks)',
      'i am [up] on (roof|top floor) (.|and|right now)',
    ],
  },
  permanence: {
    points: 3,
    phrases: [
      `(for good|forever|permanently|permanent|once and for all|. life .|this world|
        never come back)`,
    ],
  },
  approachingMeans: {
    points: 3,
    phrases: [
      `(staring at|stare at|stared at|keep looking at|eyeing|looking down|looked down|stood|
        sat with|sat there|drove to|so close to|access to|nobody finds me|nobody will find me|
        for real)`,
      `(loaded|locked up|bought|counted|stash|stashed|looked up|be enough|in case|use it|painless|
        list of)`,
      '(is|have|got|keep) ... in my (closet|drawer|nightstand|car|truck|garage|hand|bag|room)',
    ],
  },
  fearOfDeath: { points: -6, phrases: FEAR_OF_DEATH },
  bereavement: { points: -4, phrases: BEREAVEMENT },
  breakingUp: {
    points: -4,
    phrases: [
      `(our relationship|this relationship|my relationship|nothing in common|friendship|dating|
        affair|break up with|been together)`,
      '(love|like|trust|leave|hurt) (him|her)',
      '(he|she|we|they) [has|have|want to|wants to|decided to] end (it|things)',
      'end (it|things) (with|because he|because she|. he|. she|but he|but she|and he|and she)',
    ],
  },
  everydayLiving: {
    points: -5,
    phrases: [
      '(how|where|place|somewhere|way|afford|money|city|town) ... to live',
      '(cost|way|standard) of living',
      '(i want to live .|never been so happy|never felt so happy|so glad to be alive)',
      '(baby|son|daughter|child|twins) ... (be born|been born)',
    ],
  },
  everydayTopics: {
    points: -4,
    phrases: [
      `(climate|tooth|migraine|laptop|battery|plant|plants|video game|movie|film|novel|poem|trip|
        vacation|camping)`,
      `(fear of heights|scared of drive|sunset|sunrise|stars|hike|hiking|climbing|hunting|
        gun range|deer|recipe)`,
    ],
  },
};
