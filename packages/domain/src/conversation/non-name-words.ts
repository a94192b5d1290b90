const FUNCTION_WORDS = `i i'm im i'd i've me my we you your it it's this that is are am was be been
  had have not no nope none nothing nobody don't dont can't cant what why who how does whatever
  anything everything so very really too pretty quite kind kinda bit of to at in with for out off
  here just later`;

const CONVERSATION_WORDS = `idk dunno idea comment sounds skip pass name help need sorry ok okay meh new talk feel
  feeling having going doing trying looking work life day week night sleep private`;

const STATE_WORDS = `struggling fine good bad great tired exhausted stressed anxious overwhelmed sad
  depressed lonely alone scared afraid worried nervous angry upset lost low down numb broken confused
  done ready burnt burned drained sleepy bored sick ill unwell unhappy hurt empty stuck shy broke
  pregnant heartbroken shattered knackered panic panicking crying anxiety stress insomnia`;

const INSULTS = `stupid dumb idiot loser failure mess lazy crazy ugly fat weak pathetic trash fuck
  fucking shit`;

/** Spanish, French, German and Portuguese. */
const OTHER_LANGUAGE_WORDS = `estoy muy cansada cansado triste ayuda très fatigué fatiguée pas ich
  sehr müde traurig nicht hilfe estou muito não ajuda`;

/** Lower-case words that mark a phrase as a feeling, a question, an insult or a refusal. */
export const NON_NAME_WORDS = new Set(
  [FUNCTION_WORDS, CONVERSATION_WORDS, STATE_WORDS, INSULTS, OTHER_LANGUAGE_WORDS].flatMap(
    (words) => words.split(/\s+/),
  ),
);

/** Words of that list that are part of a longer name when capitalized, as in "Jess Low". */
export const NAME_PARTS = new Set(['So', 'In', 'To', 'Low', 'Good', 'Day']);

const PLACEHOLDERS = `test, test test, testing, asdf, asdfg, asdfgh, asdfghjkl, qwerty, blah,
  blah blah, xxx, user, unknown, anyone, someone, somebody, either, myself`;

const ACKNOWLEDGMENTS = `will do, go ahead, let's go, lets go, let's start, lets start, alright,
  all right, fair enough, makes sense, thx`;

const OTHER_REPLIES = `wait, hold on, one sec, never mind, nevermind, nvm, next, continue, start,
  stop, cancel, goodbye, unsure, come again, what's up, whats up, wassup, greetings, wtf, omg, lmao,
  hahaha`;

/**
 * Lower-case clauses that are no name, though their words can be part of one: "Maria do Carmo".
 * A word that someone goes by, such as Ty or Nice, is not listed.
 */
export const NON_NAME_CLAUSES = new Set(
  [PLACEHOLDERS, ACKNOWLEDGMENTS, OTHER_REPLIES].flatMap((clauses) => clauses.split(/,\s+/)),
);

/** Clauses of that list that are a full name with exactly these capitals. */
export const FULL_NAMES = new Set(['Will Do']);
