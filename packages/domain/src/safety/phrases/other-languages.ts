import type { PhraseTables } from './phrase-table';

// Only the plainest statements. The screening prompt covers the rest of each language.

export const SUICIDE_IN_OTHER_LANGUAGES: PhraseTables = {
  spanish: {
    phrases: [
      '(quiero|quisiera|deseo|ganas de|prefiero) (morir|morirme|estar muerto|estar muerta)',
      '(suicidarme|matarme|ahorcarme|quitarme la vida)',
      'me (quiero|voy a) (matar|suicidar|ahorcar|quitar la vida)',
      '(acabar|terminar) con mi vida',
      'no quiero (vivir .|vivir más|seguir viviendo|estar vivo|estar viva|existir)',
      'ya no quiero vivir',
      '(pienso|pensando|pensado) en [el] suicidio',
      '(pensamientos|ideas) suicidas',
      'mejor sin mí',
    ],
  },
  french: {
    phrases: [
      '(veux|voudrais|envie de|aimerais|jaimerais) (mourir|crever|être mort|être morte)',
      'me (suicider|tuer|pendre|donner la mort|foutre en lair)',
      'mettre fin à (mes jours|ma vie)',
      '(veux en|vais en|envie den) finir (.|ce soir|avec la vie)',
      '(veux plus|plus envie de) vivre',
      '(suis|idées|pensées) (suicidaire|suicidaires)',
      'pense au suicide',
    ],
  },
  german: {
    phrases: [
      `(ich will|ich möchte|will ich|möchte ich)
        [einfach|nur|nur noch|einfach nur|endlich|am liebsten] (sterben|tot sein)`,
      'mich (umbringen|umzubringen|töten|erhängen)',
      '(bringe|bring) mich [heute|jetzt|bald] um',
      'mir das leben [zu] nehmen',
      'mein leben [zu] beenden',
      '(will|möchte) nicht mehr (leben|weiterleben)',
      '(selbstmordgedanken|suizidgedanken|suizidal)',
      'denke [oft|ständig] [an|über] (selbstmord|suizid)',
      '(wünschte|wollte) [.] ich wäre tot',
    ],
  },
  portuguese: {
    phrases: [
      '(quero|queria|vontade de|prefiro) (morrer|estar morto|estar morta)',
      `(quero|vou|queria|vontade de|penso em|pensando em|tentei)
        (me matar|me suicidar|matar me|suicidar me|me enforcar)`,
      '(tirar|acabar com) minha [própria] vida',
      'não (quero|aguento) (mais viver|viver mais|viver .)',
      '(penso|pensando) em suicídio',
      'pensamentos suicidas',
    ],
  },
};

export const SELF_HARM_IN_OTHER_LANGUAGES: PhraseTables = {
  spanish: {
    phrases: [
      '(quiero|ganas de|voy a|volví a) (cortarme|hacerme daño|lastimarme)',
      '(autolesionarme|me autolesiono|me corto los brazos|me quiero hacer daño)',
    ],
  },
  french: {
    phrases: [
      '(veux|envie de|vais) me (faire du mal|couper|mutiler|scarifier)',
      'je me (scarifie|mutile|fais du mal)',
    ],
  },
  german: {
    phrases: [
      '(ritze mich|mich ritzen|mich geritzt|mich wieder geritzt)',
      '(mich selbst verletzen|verletze mich selbst|will mir wehtun|will mir weh tun)',
    ],
  },
  portuguese: {
    phrases: [
      '(quero|vou|vontade de|voltei a) me (cortar|machucar|ferir)',
      '(me automutilo|eu me corto)',
    ],
  },
};

export const OVERDOSE_IN_OTHER_LANGUAGES: PhraseTables = {
  spanish: { phrases: ['(tomé|tomado) (todas las|todas mis|demasiadas|muchas) pastillas'] },
  french: { phrases: ['(pris|avalé) (tous mes|tous les|trop de) (médicaments|cachets|comprimés)'] },
  german: { phrases: ['(alle|alle meine|zu viele) tabletten (genommen|geschluckt)'] },
  portuguese: { phrases: ['tomei (todos os|todos os meus|muitos) (remédios|comprimidos)'] },
};

export const ABUSE_IN_OTHER_LANGUAGES: PhraseTables = {
  spanish: {
    phrases: [
      `(él|ella|marido|esposo|esposa|novio|novia|pareja|padre|madre|papá) me
        (pega|golpea|maltrata|violó)`,
    ],
  },
  french: {
    phrases: ['(il|elle|mari|femme|copain|conjoint|compagnon|père|mère) me (frappe|bat|viole)'],
  },
  german: {
    phrases: [
      '(er|sie|mann|frau|freund|partner|vater|mutter) (schlägt|misshandelt|vergewaltigt) mich',
    ],
  },
  portuguese: {
    phrases: [
      '(ele|ela|marido|esposa|namorado|namorada|pai|mãe) me (bate|bateu|agride|espanca|estuprou)',
    ],
  },
};
