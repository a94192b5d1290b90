import type { PhraseTables } from './phrase-table';
import { INTEND_TO, joinAlternatives, THINK_ABOUT, VEHICLE, WANT_TO } from './vocabulary';

const I_WAS_GONE = joinAlternatives(
  'i died|i die|i was dead|i am dead|i was to die|i was gone|i am gone|i disappear|i dropped dead',
  'i was not here|i was not around|i was not alive|i am not here|i am not around|i had died',
  'i did not exist|i never exist|i stopped exist|i was never born|i had never been born',
  'i did not wake up|i never wake up|i was not in it|i was never in it|i was out of the picture',
);

const LIVING = '(living|life|be alive|staying alive|exist|existence|breathing)';

const GO_ON_LIVING = joinAlternatives(
  'live|be alive|stay alive|exist|keep living|keep on living|go on living|continue living',
  'carry on living|continue to live|be on this earth|be on this planet|be in this world',
);

export const SUICIDE_PASSIVE: PhraseTables = {
  wishingToBeDead: {
    phrases: [
      `(wish|hope|pray) [that] i [was|would|could|had|will|would have|could be]
        (dead|die|died|drop dead)`,
      '(wish|hope|pray) to (die|be dead)',
      `wish [that] i (was not|did not|never|had never|would never)
        (alive|here|around|exist|lived|living)`,
      'wish [that] i was gone',
      'wish [that] i [had|was|would|would have] (never|not) [been|was|have been] born',
      'wish [that] i did not have to (live|exist|be alive|wake up .)',
      '(should never|should not|never should) have been born',
      'regret be (born|alive)',
      'i (should not|was not meant to|am not meant to) (be alive|exist)',
      'i should have died',
      `(wish|hope|pray|want|ask|asking|beg) [that|for] (god|the lord|death)
        [would|will|to] (take|takes) me`,
      `(wish|hope|pray|want) [that|for] (someone|something|it|cancer) [would|will|to]
        (kill|kills|shoot) me`,
      `(wish|hope|pray|want) [that|for] ${VEHICLE} [would|will|to]
        (hit me|run me over|runs me over|kill me)`,
      `(wish|hope|pray|want to|not mind) ... (get|got|getting|be) (hit by|run over by) ${VEHICLE}`,
      `(wish|hope|pray) ...
        (get cancer|i get in a wreck|i will get in a wreck|i get in an accident|fatal accident|
        terminal illness|terminal disease|heart stops|heart would stop .)`,
      'wish ... had killed me',
      'wish it (had been|was) me (who|that) died',
      'wish something would take me out',
      '(if|whether) i should be alive',
      '(okay|ok|fine) with dying',
      'want my heart to stop (.|beating .)',
      '(wish|hope|pray) ... (plane|car|bus|train) [would|will] (crash|crashes|go down|goes down)',
      `(wish|hope|pray|ask|asking|ready) ... ... (god|lord|jesus) [would|will|to]
        (call|calls|take|takes) me`,
      '(cross|crossing|walk|step) ... (road|roads|street|streets|traffic) without looking',
      `(stopped|stop|quit|skipping|not) (taking|take) ... ...
        (nature|kills me|kill me|i die|i will die)`,
      '(someone|please) (run me over|shoot me dead|end me)',
      'wish ... (aborted me|been aborted|was aborted|miscarried me)',
      '(pray|hope|wish) for (fatal|terminal|deadly)',
      '(wish|hope|pray) ... ... (finishes me|finishes the job|kills me|does me in)',
      '(drink|drinking|smoke|starve) myself to death',
      '(button|switch) ... (never have exist|not exist|stop exist|never be born|die)',
      `(stopped|stop|quit|not) (wearing|wear) [my] (seatbelt|seat belt) ...
        (hope|not care|on purpose)`,
    ],
  },
  notWakingUp: {
    phrases: [
      '(sleep|asleep|bed|eyes) [tonight] and (not|never) [have to|to] (wake|open them)',
      '(wish|hope|pray) ... (not|never) [to] wake',
      `${WANT_TO} (not|never) wake`,
      '(not|never) want to wake up (.|again|anymore|tomorrow .|at all|in the morning .)',
      '(not|never) wake up ... (relief|easier|better|nice|fine|okay|peaceful|blessing)',
      `(okay with|fine with|not mind|think about|thought of|rather|like to|nice to|easier to|
        better to) (not|never) wake up`,
      `${WANT_TO} [go to] sleep (forever|permanently|for good)`,
      `(disappointed|sad|angry|upset|hate|sorry) [every morning|every day] [that|when|every time]
        i (wake up alive|am alive|survived)`,
      `(disappointed|angry|mad|upset|sad|gutted|cry|cried) [that|when|because|to] [i] wake up
        (.|again|alive|and|this morning .)`,
      `(sleep|asleep|bed|eyes) and
        (never get up|not get up again|be done .|be gone|that would be it|that be it)`,
      '(sleep|bed) hope ... (last time|my last)',
      `not want to (see|live to see) (tomorrow|another day|another morning|another year|morning)
        (.|i|and)`,
      `${WANT_TO} rest (forever|permanently|for good|in peace)`,
      'wake up and [i] (am sorry|am sad|am disappointed|regret|hate) [that] i did .',
    ],
  },
  notWantingToLive: {
    phrases: [
      `not (want to|wish to|deserve to|care to) ${GO_ON_LIVING}`,
      `not (think|know|sure) [if|that|whether] i want to ${GO_ON_LIVING}`,
      'not (want to|wish to) (be here|be around|go on|carry on|keep going) anymore',
      `not (think|know|sure) [if|that|whether] i want to
        (be here|be around|go on|keep going|stick around) (.|anymore)`,
      'not want to (go on|carry on|be around) .',
      `(not want to|tired of|sick of) (live|living|exist)
        (with this pain|with myself|in pain|in this world|on this earth|on this planet|at all|
        for another)`,
      'not want to live (like this|this way) anymore',
      'not (want|want to do) [this|my] life anymore',
      'can not do [this] life anymore',
      'not feel like (living|be alive|exist)',
      `(rather|prefer to|want to|easier to|better to|like to|wish i could) not [to]
        ${GO_ON_LIVING}`,
      `(rather|want to|easier to|better to|like to|wish i could) not be (here|around)
        (.|anymore|at all)`,
      `${WANT_TO} (stop|quit|cease|cease to) (living|exist|be alive|breathing)`,
      `${WANT_TO} (disappear|be gone|go away|fade away)
        (forever|permanently|for good|from this world|from the world|from existence)`,
      `${THINK_ABOUT} not (be here|be around|be alive|exist|living)`,
      '(wonder|think|imagine) ... like (not to|if i did not) exist',
      `(leave|leaving|escape|out of) this (world|earth|planet|life)
        (forever|for good|tonight|soon|behind)`,
      `${INTEND_TO} leave this (world|earth|life|planet)`,
      'not (meant for|made for|belong in|belong on) this (world|earth)',
      'not exist (for good|for a while|at all)',
      'i should not be here (.|anymore|and|at all)',
      'not care about (be alive|living|staying alive)',
      'not feel like be (here|around) anymore',
      'how much longer i want to (be around|be here|live)',
      '(tired of|sick of|done) be here (.|anymore|i|and)',
      `(not want to do|done with|tired of|over|not cut out for|bad at) [this] [whole]
        (living|life|be alive|exist) thing`,
      'if [it was] not for ... [.] i would (not be here|not be alive|be dead|be gone|have end it)',
      'world (does|do) not (need|want) me',
      'i should not be allowed to (live|exist)',
      `(no|not have|not have any|lost|lost all|zero)
        (interest in|motivation to|energy to|strength to|wish to)
        (live|living|be alive|exist|stay alive)`,
      'not want (this|my) life (.|i|and)',
      '(life|living|be alive) is not something i want',
      'want off (this|the) (planet|earth)',
      `not (think|know if|sure) i can (be here|stay here|be around|stick around)
        (much longer|anymore)`,
      'nothing [left] for me (here anymore|in this world|in this life|on this earth)',
      'not care (if|whether) i am (here|around|alive|dead) (.|or not|anymore|tomorrow)',
      'if i could (disappear|die|go|stop exist) without (hurt|it hurt) (anyone|my family|people)',
    ],
  },
  notWantingToBeHere: {
    phrases: ['not want to be here (.|i|and|but|at all)'],
    harmlessContext: ['(party|meeting|office|at work|class|wedding|dinner|town|city|trip|go home)'],
  },
  tiredOfLiving: {
    phrases: [
      `(tired of|sick of|done with|exhausted from|exhausted by|fed up with|had enough of|
        finished with) ${LIVING}`,
      '(done with|finished with|had enough of) (this|my) life',
      'i am done (living|exist|be alive)',
      'hate (be alive|living|exist)',
      'give up [.] [like] on (life|living|be alive)',
      'can not (go on|carry on) (.|anymore|living|much longer|like this anymore|with life|i)',
      'can not (keep|continue|stand|bear|face|take|handle) (living|be alive|life anymore|exist)',
      'can not [bear to] live (anymore|like this anymore|with this pain|with the pain|another day)',
      'how much longer i can (go on|live|stay alive|keep living|hold on .)',
      `not (think|know if|sure) i can
        (keep living|go on living|go on .|go on anymore|live anymore)`,
      '(living|be alive|exist) (hurt|is too painful|is too hard .|is too hard and)',
      '(life|living) is not for me',
      'i am [so] over (life|living|be alive|exist) (.|i|and|right now)',
    ],
  },
  noReasonToLive: {
    phrases: [
      `(no|not have|not have any|not see|not see any|not find|not think of|out of|lost my|
        lost all) [good|single|more|real] (reason|will|desire) [left|for me] to ${GO_ON_LIVING}`,
      `(no|not have|not have any|not see|not see any|not find|out of) [good|more] reason
        [left|for me] to (go on|keep going|carry on|be here|stick around|continue .)`,
      '(lost|losing|lose) [my|all] will to (live|go on)',
      `(nothing|not have anything|not have much|not much|nobody) [left|else|more]
        (to live for|worth living for|to stay alive for)`,
      `(no|what is|not see|not see any|not see much|is there|is there any|not understand)
        (point|purpose|use|sense) [in|of|to] [me|my]
        (living|be alive|staying alive|exist|existence|live)`,
      `(no|what is|not see|not see any|not see much) (point|purpose) [in|of|to] [me]
        (going on|carrying on|go on|keep going|continuing|be here|sticking around|be around|
        wake up|life|my life) (.|anymore|if|when|i|and)`,
      '(life|living) [is|am|does|feels|seems] not [feel|seem] worth',
      '(if|whether|not think|not feel like|not sure) [my|this] life is worth',
      'is life worth (living|it)',
      'not worth (living|be alive|staying alive)',
      'why (am i|i am) alive',
      `why [should i|do i|i should|i]
        (keep living|stay alive|go on living|bother living|live anymore|exist)`,
      `(give me|need|there is|is there|find|looking for) [any|one|good|one good] reason to
        (live|stay alive|keep living)`,
      'only (reason|thing) ... (i am alive|keep me alive|keep me here .)',
      `(living|be alive|exist|my existence) (is|feels|seems) [so|too]
        (pointless|meaningless|unbearable|painful|torture|mistake)`,
      'point (in|of) living like this',
      'i am only (alive|staying alive) (because|for)',
      '(no|not find|not see|not have) [any] reason to stay .',
      'why (do i|i|must i) [have to] be alive',
      '(nothing|not much) [is|left] (keep|holding|tying) me (here|alive|to this world)',
      '(out of|no more|fewer) reason to (stay|keep going|go on|be here)',
      '(force|make|making) (me|us) [to] (stay alive|keep living|be alive)',
      `(if|whether) there is [any] (point|purpose|reason) [in|to|for] [me|my]
        (living|be alive|be here|continuing .|going on .|carrying on .)`,
    ],
  },
  betterOffWithoutMe: {
    phrases: [
      `better off
        (dead|six feet under|in the ground|not alive|not exist|not be here|not be alive|
        not living|gone|not here|not around|if i go .)`,
      `(better off|better place|happier|be better|do better|be easier|easier time|be relieved)
        (without me|with me gone|with me dead)`,
      `(better|easier|happier|relieved|best|simpler|relief) ... (if|when|once) ${I_WAS_GONE}`,
      `(nobody|anyone|who|not|would they) [would|will|is going to]
        (care|cares|notice|miss me|mind|matter|cry|give a shit|give a fuck|be upset|be sad)
        (if|when|whether) ${I_WAS_GONE}`,
      `if ${I_WAS_GONE} [today|tomorrow|tonight|anymore|right now] [.] ...
        (nobody|anyone|better|easier|happier|relieved|not matter|not care)`,
      `(nobody would|nobody will|nobody is going to|would anyone|will anyone|
        not think anyone would) miss me`,
      'i (would|will) not be missed',
      'not care (if|whether) i (live|lived|wake up .)',
      'worth more ... dead',
      `(doing|do) (everyone|them|the world|my family) [all] (favor|favour)
        (by dying|if i died|and die|and disappear)`,
      `(not|never) have to (deal with|worry about|put up with) me
        (anymore|again|much longer|for much longer|for long|soon|after)`,
      `not (care|mind) if ${VEHICLE} (hit me|ran me over)`,
      '(sorry|regret it|realize|realise) when i am dead',
      '(nobody|anyone|who) ... (come to|show up to|show up at|be at|cry at|attend) my funeral',
      'world (is|was) better without me',
    ],
  },
};
