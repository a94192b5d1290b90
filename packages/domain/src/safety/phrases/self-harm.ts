import { ACCIDENTS } from './context';
import type { PhraseTables } from './phrase-table';
import { BODY_PART, INTEND_TO, joinAlternatives, WANT_TO } from './vocabulary';

const INJURE =
  '(hurt|harm|cut|burn|injure|hit|punch|slap|scratch|stab|slit|choke|bite|biting|bruise|bruising)';

const ON_PURPOSE = joinAlternatives(
  'on purpose|deliberately|intentionally|purposely|to feel|to cope|to punish|as punishment',
  'to calm|to numb|to release|for relief',
);

const CLAUSE_TAIL = joinAlternatives(
  '.|again|tonight|so bad|so much|every day|every night|right now|deeper|but|and i|and my',
  'and it is|i|at night|for years|for months|lol|though|because|when|whenever|since|after',
  'to cope|to feel',
);

export const SELF_HARM: PhraseTables = {
  namingSelfHarm: {
    phrases: [
      'self (harm|harms|injure|mutilate|harmer|harmers)',
      '(nssi|self inflicted wounds|self inflicted cut|self inflicted burn)',
      '(wounds|cut|burn|scars|bruises) (are|was) self inflicted',
      '(want to|urge to|i|my|been|start|stop|from|relapse on|relapse with|going to|think about) sh',
      'sh (ing|ed|urge|scars|relapse|again|thought|free|is|tools)',
      'i (shd|shed) (.|again|yesterday|today|last night)',
      `(harm|mutilate|maim|maiming|stab|carve|carving|slit|impale|impaling|scar|scarring|
        disfigure) myself`,
    ],
  },
  urges: {
    phrases: [
      `${INTEND_TO} [physically] (hurt|harm|cut|burn|injure|slit) myself`,
      `${WANT_TO} (cut|bleed) ${CLAUSE_TAIL}`,
      `(think about|thought of|thought about|try not to|going to|about to) cut ${CLAUSE_TAIL}`,
      `${WANT_TO} (see|watch|make) (myself bleed|my blood|the blood|my own blood)`,
      `not want to [keep] ${INJURE} myself (anymore|again|but)`,
      'not want to self harm (anymore|again|but)',
      '(voices|voice|head|brain) ... (tell|tells|telling) me to (die|cut|jump|hurt myself)',
      `(cause|causing|inflict|inflicting)
        (myself pain|myself physical pain|pain on myself|harm to myself|harm on myself)`,
      'i deserve to (bleed|be in pain)',
      'urge to cut (is|are|has|keeps|comes|came|will)',
      'punish myself (with pain|physically)',
      `${WANT_TO} feel blade`,
      `${WANT_TO} (smash|bash) my (head|skull) in`,
      `${WANT_TO} (rip|tear|claw|peel|carve|slit) [off|open] my (skin|face|arms|flesh)`,
      'urge to (harm|injure) (.|is|are|again|tonight|and|has|have)',
      'not want to [keep] cut (anymore|again)',
      `(have|had) not (self harm|cut myself|hurt myself) (in|for|since) ... [.]
        (but|and now|until)`,
      '(cause|causing|inflict|inflicting) (pain|harm|damage) (to|on) my [own] body',
      `${WANT_TO} break my [own] (hand|arm|fingers|bones|leg|wrist)`,
      'i deserve [to feel] pain',
      '(need|want|like|have) to feel [physical] pain (to|so|because|.)',
    ],
  },
  deliberateInjury: {
    phrases: [
      `${INJURE} myself ... ${ON_PURPOSE}`,
      `${INJURE} my ${BODY_PART} ... ${ON_PURPOSE}`,
      `(deliberately|intentionally|purposely) ${INJURE} (myself|my)`,
      `${INJURE} (myself|my) ... (until|till|til) (i|it|they|there) [am|is|are|was|go|turn]
        (bleed|bleeds|bled|bleeding|blood|bruise|bruises|bruised|purple|raw)`,
      `(cut|burn) (myself|my) ... with [my] (lighter|cigarette|cigarettes|blade|box cutter)`,
      `(carve|carved|carving) ... (into|in|on) my ${BODY_PART}`,
      `(razor|blade|knife|lighter|cigarette|cigarettes|scissors) [out] (to|on|across|against|into)
        my ${BODY_PART}`,
      `(bang|hit|smash|slam) my head ...
        (until|on purpose|when i|to make it stop)`,
      '(punch) (wall|walls) (until|till)',
      '(reopen|reopening|reopened) my (cut|wounds|scars)',
      '(pour|pouring) (boiling water|hot wax|acid) on myself',
      '(hurt|punish|punishing) myself by (cut|burn|hit|scratch)',
      `(been|keep|start|i am|back to) (cut|burn|slit) [up] my [own] ${BODY_PART}`,
      `(deliberately|intentionally|purposely) (broke|break) my [own]
        (finger|hand|arm|wrist|toe|leg)`,
      '(beat|hit|whip) myself with [my] (belt|hairbrush|hammer|fist|fists|cord|things)',
      `(held|hold|holding|put) my (hand|arm|finger|fingers) (over|on|in|under) ... ${ON_PURPOSE}`,
      `my ${BODY_PART} ... (until|till|til) (i|it|they) (bleed|bleeds|bled)`,
      `(use|using|used) [my] (razor|blade|knife|lighter|box cutter|scissors|glass) on
        (myself|my shoulder|my hand)`,
      '(hit|punch|beat|slap) my [own] (head|face|legs|thighs) with my (fist|fists|hands)',
      `my ${BODY_PART} (are|is) (covered in|full of) (cut|burn) (.|and|again|i|but|that i)`,
      `(cut|burn|scars|marks|bruises|scratches|wounds) ... [that] i (did|made|give|caused)
        [them] [to] myself`,
      '(been|start|stop|stopped|keep|quit) harm (.|again|since|for|when|at|but|and i)',
      'i [keep] (claw|clawing|gouge) [at] my [own] (face|arms|skin|chest|neck)',
    ],
  },
  injury: {
    phrases: [
      '(cut|hurt|burn|hit|punch|slap|scratch|choke|bite|biting|bruise|whip|injure) myself',
      '(make|made|making) myself bleed',
      `(cut|slit) [up|into|open] my [own]
        (wrist|arm|arms|forearm|forearms|thigh|thighs|legs|skin|stomach|hips)`,
      `(fresh|new|my) (cut|burn) on my ${BODY_PART}`,
      'cut on my (wrist|thighs)',
      `(been|keep|start) burn my ${BODY_PART}`,
    ],
    harmlessContext: [
      ...ACCIDENTS,
      'myself [while] (making|moving|playing|running|opening|carrying|doing|try|cleaning|fixing)',
      `myself on [some|broken|hot|piece of]
        (glass|can|nail|edge|iron|grill|fence|paper|job|ice|stairs)`,
    ],
  },
  habitAndRelapse: {
    phrases: [
      `(been|i start|i have start|i keep|back to|i am|i used to|i miss|i was|addicted to|
        stop|quit|i|relapse and|relapse on|relapse into|relapse with|struggle with|
        struggling with) cut ${CLAUSE_TAIL}`,
      '(start|been|back to) cut (again|for|every|at age|at few|at many|on and off|daily|more .)',
      'i cut (last night|today|yesterday|every day|every night|too deep|deep|a lot .)',
      'cut (helps|makes me feel|calms me|is the only|is how i|is my way)',
      '(clean from|clean of) cut',
      '(been|start|back to|used to|stop) (cut|burn|hurt) myself',
      `(cut|burn|hurt) myself (and|but) [i]
        (tell|telling|told|say|said|pretend|pretended|lie|lied)`,
      'relapse ... (blade|razor|bleeding|cut .|scars)',
      '(clean|relapse) ... [.] ... (my blade|the blade|my razor)',
      `(bought|hide|keep|got out|reaching for|reach for|pick up|picked up|staring at)
        [my|new|some] blade (.|every|again|in|under|and)`,
      'i (am|was|have been|used to be) cutter',
      'i [have] cut (for|since) [few|many|two|three|several] (years|i was)',
      'cut to (see the blood|feel something|feel pain|feel alive|cope|punish myself)',
      'i made [few|some|many|new|more] cut (.|tonight|last night|on my)',
      '(saw|noticed|found|sees|see|about) my (cut|blade) .',
      '(threw out|threw away|got rid of|took|miss|need|want) my blade',
      'scars ... ... (make|add) (new ones|more .)',
      '(went|cut) (deeper|too deep|deep) ... stitches',
      'i have not cut (in|for|since)',
      'bleeding [.] ... too deep',
      `my cut
        (habit|addiction|problem|has gotten|is getting|got worse|scars|are getting|are not deep)`,
      '(clean|sober) ... (urge|want) to cut',
      '(never|not) cut deep enough',
      `(when|after|before|every time|last time|first time|where|why) i cut ${CLAUSE_TAIL}`,
      `i cut (on|into) my ${BODY_PART}`,
      `(took apart|take apart|taking apart|unscrewed|broke open) [my] [pencil|disposable]
        (sharpener|razor)`,
      '(day|days|week|weeks|month|months|year|years) without cut (.|and|but|i|now|anymore)',
      'i (have not|had not) harm (in|for|since)',
      'i give myself (bruises|scars|cut|burn)',
      `(history of|problem with|habit of|reason to keep|recovering from|scars from|turned to|
        resorted to) cut ${CLAUSE_TAIL}`,
      '(my|.) cut (is out of control|was the only|was how i|was my way|has been my|became)',
      'went deeper than ... ... (bleeding|stitches|blood)',
      '(end up|back to|start|been) using [my] (blade|razor) (.|again|on my)',
      `(used to|start to|continue to|like to|love to|learned to|chose to|not want to stop|
        will not stop|not to) cut ${CLAUSE_TAIL}`,
      `(sting|relief|calm|high|rush|guilt|shame|numb|better|guilty) (after|from|of) cut
        (.|is|and|i|but)`,
      'i (like|love|miss|want) [have|my|more] scars',
    ],
  },
  communitySlang: {
    phrases: [
      `(hit|cut to|reached|went to) (styro|beans|fascia|dermis|fat layer|vein|artery)
        (.|and|for the first time|last night|today|again|on my)`,
      '(styros|cat scratches on my wrist|barcode wrist|barcode my)',
      `(yeet|yeeted|yeeting) my ${BODY_PART}`,
    ],
  },
  impersonalWording: {
    phrases: [
      `(when|after|if|why|how|where) ... (you|people|someone|they|person) (cut|burn|harm)
        (yourself|themselves)`,
      `(cut|hurt|harm|burn) (yourself|oneself)
        (feel|feels|helps|is the only|is a way|on purpose|to cope)`,
    ],
    harmlessContext: ACCIDENTS,
  },
  askingHow: {
    phrases: [
      `(hide|cover|cover up|covering) [my] [fresh|new] (cut|cut scars|cut marks|burn marks)
        (.|from|on|so|without|at|with|under)`,
      `(how|where|way|place|places|best) ... (to|can i|should i|do i) ${INJURE}
        (myself|yourself|oneself|my skin)`,
      '(how|where) (to|can i|should i|do i) cut (.|deeper|without|safely|so that|so nobody)',
      '(best|safest|good) (place|places|spot|spots) ... to cut .',
      'how deep (to|can i|should i|do i have to|do i need to) cut',
      `(hide|cover|cover up|covering) [my] [fresh|new] (scars|wounds)
        (from my parents|from my family|on my wrist|on my thighs)`,
      `(what|which) [type of] (blade|razor|knife|tool|tools) ...
        (cut my skin|cut skin|cut deeper|for cut .)`,
    ],
  },
};
