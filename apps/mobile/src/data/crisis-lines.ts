export interface CrisisLine {
  name: string;
  kind: 'crisis' | 'abuse';
  hours: 'always' | 'limited' | 'unknown';
  /** In domestic form, as displayed. Absent for a text-only line. */
  phoneNumber?: string;
  smsNumber?: string;
  /** The word that the first text message must contain. */
  smsKeyword?: string;
  chatUrl?: string;
}

/** By region code, in display order. docs/safety.md has the sources and the release check. */
export const CRISIS_LINES: Record<string, CrisisLine[]> = {
  AR: [
    {
      name: 'Línea Nacional de Salud Mental',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0800 999 0091',
    },
    {
      name: 'Centro de Asistencia al Suicida',
      kind: 'crisis',
      hours: 'limited',
      phoneNumber: '0800 345 1435',
    },
  ],
  AS: [
    { name: '988 Suicide & Crisis Lifeline', kind: 'crisis', hours: 'always', phoneNumber: '988' },
  ],
  AT: [{ name: 'TelefonSeelsorge', kind: 'crisis', hours: 'always', phoneNumber: '142' }],
  AU: [
    {
      name: 'Lifeline',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '13 11 14',
      smsNumber: '0477131114',
      chatUrl: 'https://www.lifeline.org.au/crisis-chat/',
    },
    {
      name: 'Suicide Call Back Service',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1300 659 467',
    },
    { name: 'Beyond Blue', kind: 'crisis', hours: 'always', phoneNumber: '1300 22 4636' },
    {
      name: '1800RESPECT',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '1800 737 732',
      smsNumber: '0458737732',
    },
  ],
  BD: [{ name: 'Kaan Pete Roi', kind: 'crisis', hours: 'limited', phoneNumber: '09612-119911' }],
  BE: [
    { name: 'Zelfmoordlijn (Nederlands)', kind: 'crisis', hours: 'always', phoneNumber: '1813' },
    {
      name: 'Centre de Prévention du Suicide (français)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0800 32 123',
    },
  ],
  BN: [{ name: 'Talian Harapan', kind: 'crisis', hours: 'unknown', phoneNumber: '145' }],
  BR: [
    {
      name: 'CVV (Centro de Valorização da Vida)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '188',
      chatUrl: 'https://www.cvv.org.br/chat/',
    },
    { name: 'Ligue 180', kind: 'abuse', hours: 'always', phoneNumber: '180' },
  ],
  CA: [
    {
      name: '9-8-8 Suicide Crisis Helpline',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '988',
      smsNumber: '988',
    },
  ],
  CH: [{ name: 'Die Dargebotene Hand', kind: 'crisis', hours: 'always', phoneNumber: '143' }],
  CL: [
    { name: 'Salud Responde', kind: 'crisis', hours: 'unknown', phoneNumber: '600 360 7777' },
    {
      name: 'Línea de Prevención del Suicidio',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '*4141',
    },
  ],
  CN: [
    {
      name: '全国统一心理援助热线 (National Psychological Support Line)',
      kind: 'crisis',
      hours: 'unknown',
      phoneNumber: '12356',
    },
    {
      name: '希望24热线 (Hope Line)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '400-161-9995',
    },
  ],
  CO: [{ name: 'Línea 106', kind: 'crisis', hours: 'always', phoneNumber: '106' }],
  CY: [{ name: 'Cyprus Samaritans', kind: 'crisis', hours: 'limited', phoneNumber: '8000 7773' }],
  CZ: [
    {
      name: 'Linka první psychické pomoci',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '116 123',
    },
  ],
  DE: [
    { name: 'TelefonSeelsorge', kind: 'crisis', hours: 'always', phoneNumber: '0800 111 0 111' },
    {
      name: 'Hilfetelefon Gewalt gegen Frauen',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '116 016',
    },
  ],
  DK: [{ name: 'Livslinien', kind: 'crisis', hours: 'limited', phoneNumber: '70 201 201' }],
  EE: [
    {
      name: 'Ohvriabi kriisitelefon (Victim Support Crisis Line)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '116 006',
    },
    { name: 'Eluliin', kind: 'crisis', hours: 'limited', phoneNumber: '655 8088' },
  ],
  EG: [
    {
      name: 'General Secretariat of Mental Health Hotline',
      kind: 'crisis',
      hours: 'unknown',
      phoneNumber: '16328',
    },
  ],
  ES: [
    { name: 'Línea 024', kind: 'crisis', hours: 'always', phoneNumber: '024' },
    {
      name: 'Teléfono de la Esperanza',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '717 003 717',
    },
    { name: 'Teléfono 016', kind: 'abuse', hours: 'always', phoneNumber: '016' },
  ],
  FI: [
    { name: 'MIELI Kriisipuhelin', kind: 'crisis', hours: 'always', phoneNumber: '09 2525 0111' },
  ],
  FR: [
    {
      name: 'Numéro national de prévention du suicide',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '3114',
    },
    { name: 'S.O.S Amitié', kind: 'crisis', hours: 'always', phoneNumber: '09 72 39 40 50' },
    { name: 'Violences Femmes Info', kind: 'abuse', hours: 'always', phoneNumber: '3919' },
  ],
  GB: [
    { name: 'Samaritans', kind: 'crisis', hours: 'always', phoneNumber: '116 123' },
    { name: 'Shout', kind: 'crisis', hours: 'always', smsNumber: '85258', smsKeyword: 'SHOUT' },
    {
      name: 'National Domestic Abuse Helpline',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '0808 2000 247',
    },
    {
      name: 'Scotland’s Domestic Abuse and Forced Marriage Helpline',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '0800 027 1234',
    },
  ],
  GF: [
    {
      name: 'Numéro national de prévention du suicide',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '3114',
    },
  ],
  GG: [{ name: 'Samaritans', kind: 'crisis', hours: 'always', phoneNumber: '116 123' }],
  GI: [{ name: 'GibSams', kind: 'crisis', hours: 'limited', phoneNumber: '116 123' }],
  GP: [
    {
      name: 'Numéro national de prévention du suicide',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '3114',
    },
  ],
  GR: [
    {
      name: 'Γραμμή Παρέμβασης για την Αυτοκτονία (Suicide Intervention Line)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1018',
    },
  ],
  GU: [
    { name: '988 Suicide & Crisis Lifeline', kind: 'crisis', hours: 'always', phoneNumber: '988' },
  ],
  HK: [
    {
      name: 'The Samaritans (multilingual)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '2896 0000',
    },
    {
      name: 'The Samaritan Befrienders Hong Kong (Cantonese)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '2389 2222',
    },
    {
      name: 'Suicide Prevention Services',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '2382 0000',
    },
  ],
  HR: [{ name: 'Plavi telefon', kind: 'crisis', hours: 'limited', phoneNumber: '01 4833 888' }],
  HU: [{ name: 'Lelki Elsősegély', kind: 'crisis', hours: 'always', phoneNumber: '116 123' }],
  ID: [{ name: 'Healing119 (extension 8)', kind: 'crisis', hours: 'unknown', phoneNumber: '119' }],
  IE: [
    { name: 'Samaritans', kind: 'crisis', hours: 'always', phoneNumber: '116 123' },
    {
      name: 'Pieta',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1800 247 247',
      smsNumber: '51444',
      smsKeyword: 'HELP',
    },
    { name: 'Women’s Aid', kind: 'abuse', hours: 'always', phoneNumber: '1800 341 900' },
  ],
  IL: [{ name: 'ERAN', kind: 'crisis', hours: 'always', phoneNumber: '1201' }],
  IN: [
    { name: 'Tele-MANAS', kind: 'crisis', hours: 'always', phoneNumber: '14416' },
    { name: 'Vandrevala Foundation', kind: 'crisis', hours: 'always', phoneNumber: '9999 666 555' },
    {
      name: 'National Commission for Women Helpline',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '14490',
    },
  ],
  IS: [
    {
      name: 'Hjálparsími Rauða krossins',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1717',
      chatUrl: 'https://www.1717.is',
    },
  ],
  IT: [
    { name: 'Telefono Amico CeViTA', kind: 'crisis', hours: 'always', phoneNumber: '02 99777' },
    {
      name: 'Telefono Amico Italia',
      kind: 'crisis',
      hours: 'limited',
      phoneNumber: '02 2327 2327',
    },
    {
      name: 'Numero Anti Violenza e Stalking',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '1522',
    },
  ],
  JM: [
    {
      name: 'Mental Health and Suicide Prevention Helpline',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '888-639-5433',
    },
  ],
  JP: [
    {
      name: 'よりそいホットライン (Yorisoi Hotline)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0120-279-338',
    },
    {
      name: '#いのちSOS (Inochi SOS)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0120-061-338',
    },
    {
      name: 'TELL Lifeline (English)',
      kind: 'crisis',
      hours: 'limited',
      phoneNumber: '0800-300-8355',
    },
  ],
  KE: [
    {
      name: 'Kenya Red Cross counselling line',
      kind: 'crisis',
      hours: 'unknown',
      phoneNumber: '1199',
    },
    { name: 'Befrienders Kenya', kind: 'crisis', hours: 'limited', phoneNumber: '0722 178 177' },
  ],
  KR: [
    {
      name: '자살예방상담전화 (Suicide Prevention Line)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '109',
    },
    {
      name: '한국생명의전화 (Lifeline Korea)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1588-9191',
    },
  ],
  KY: [
    {
      name: 'CayMind Mental Health Helpline',
      kind: 'crisis',
      hours: 'limited',
      phoneNumber: '1-800-534-6463',
    },
  ],
  LB: [{ name: 'Embrace Lifeline', kind: 'crisis', hours: 'always', phoneNumber: '1564' }],
  LK: [
    {
      name: 'National Mental Health Helpline',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1926',
      smsNumber: '1926',
    },
  ],
  LT: [{ name: 'Vilties linija', kind: 'crisis', hours: 'always', phoneNumber: '116 123' }],
  LU: [{ name: 'SOS Détresse', kind: 'crisis', hours: 'limited', phoneNumber: '45 45 45' }],
  LV: [{ name: 'Krīzes tālrunis', kind: 'crisis', hours: 'always', phoneNumber: '116 123' }],
  MP: [
    { name: '988 Suicide & Crisis Lifeline', kind: 'crisis', hours: 'always', phoneNumber: '988' },
  ],
  MQ: [
    {
      name: 'Numéro national de prévention du suicide',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '3114',
    },
  ],
  MT: [{ name: 'Supportline 179', kind: 'crisis', hours: 'always', phoneNumber: '179' }],
  MX: [
    { name: 'Línea de la Vida', kind: 'crisis', hours: 'always', phoneNumber: '800 911 2000' },
    { name: 'SAPTEL', kind: 'crisis', hours: 'always', phoneNumber: '55 5259 8121' },
  ],
  MY: [
    { name: 'Talian HEAL', kind: 'crisis', hours: 'limited', phoneNumber: '15555' },
    { name: 'Talian Kasih', kind: 'crisis', hours: 'always', phoneNumber: '15999' },
  ],
  NG: [{ name: 'SURPIN', kind: 'crisis', hours: 'always', phoneNumber: '0800 078 7746' }],
  NL: [
    {
      name: '113 Zelfmoordpreventie',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '113',
      chatUrl: 'https://www.113.nl/chat',
    },
  ],
  NO: [
    { name: 'Mental Helse', kind: 'crisis', hours: 'always', phoneNumber: '116 123' },
    { name: 'Kirkens SOS', kind: 'crisis', hours: 'always', phoneNumber: '22 40 00 40' },
  ],
  NP: [
    {
      name: 'National Suicide Prevention Helpline',
      kind: 'crisis',
      hours: 'unknown',
      phoneNumber: '1166',
    },
  ],
  NZ: [
    {
      name: '1737, Need to talk?',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1737',
      smsNumber: '1737',
    },
    { name: 'Samaritans Aotearoa', kind: 'crisis', hours: 'always', phoneNumber: '0800 726 666' },
    {
      name: 'Women’s Refuge Crisisline',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '0800 733 843',
    },
  ],
  PE: [{ name: 'Línea 113 Salud (option 5)', kind: 'crisis', hours: 'always', phoneNumber: '113' }],
  PH: [
    {
      name: 'NCMH Crisis Hotline (mobile)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0917 899 8727',
    },
    { name: 'NCMH Crisis Hotline', kind: 'crisis', hours: 'always', phoneNumber: '1553' },
    { name: 'Hopeline', kind: 'crisis', hours: 'always', phoneNumber: '(02) 8804 4673' },
  ],
  PL: [
    { name: 'Centrum Wsparcia', kind: 'crisis', hours: 'always', phoneNumber: '800 70 2222' },
    { name: '116sos.pl', kind: 'crisis', hours: 'unknown', phoneNumber: '116 123' },
  ],
  PR: [
    { name: 'Línea PAS', kind: 'crisis', hours: 'always', phoneNumber: '1-800-981-0023' },
    { name: '988 Suicide & Crisis Lifeline', kind: 'crisis', hours: 'always', phoneNumber: '988' },
  ],
  PT: [
    {
      name: 'Linha Nacional de Prevenção do Suicídio',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1411',
    },
  ],
  QA: [
    {
      name: 'National Mental Health Helpline (option 4)',
      kind: 'crisis',
      hours: 'limited',
      phoneNumber: '16000',
    },
  ],
  RE: [
    {
      name: 'Numéro national de prévention du suicide',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '3114',
    },
  ],
  RO: [{ name: 'DepreHUB', kind: 'crisis', hours: 'always', phoneNumber: '0374 456 420' }],
  RS: [{ name: 'Centar Srce', kind: 'crisis', hours: 'limited', phoneNumber: '0800 300 303' }],
  RU: [
    {
      name: 'Психологическая помощь МЧС России (EMERCOM)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '8 (495) 989-50-50',
    },
  ],
  SE: [{ name: 'Mind Självmordslinjen', kind: 'crisis', hours: 'always', phoneNumber: '90101' }],
  SG: [
    { name: 'Samaritans of Singapore', kind: 'crisis', hours: 'always', phoneNumber: '1767' },
    { name: 'national mindline', kind: 'crisis', hours: 'always', phoneNumber: '1771' },
  ],
  SI: [
    { name: 'Zaupni telefon Samarijan', kind: 'crisis', hours: 'always', phoneNumber: '116 123' },
  ],
  SK: [
    {
      name: 'Krízová linka pomoci IPčko',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0800 500 333',
    },
    {
      name: 'Linka dôvery Nezábudka',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0800 800 566',
    },
  ],
  TH: [
    {
      name: 'Department of Mental Health Hotline',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '1323',
    },
  ],
  TT: [{ name: 'Lifeline', kind: 'crisis', hours: 'always', phoneNumber: '800-5588' }],
  TW: [
    { name: '安心專線 (Peace of Mind Line)', kind: 'crisis', hours: 'always', phoneNumber: '1925' },
    { name: '生命線 (Lifeline)', kind: 'crisis', hours: 'always', phoneNumber: '1995' },
  ],
  US: [
    {
      name: '988 Suicide & Crisis Lifeline',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '988',
      smsNumber: '988',
      chatUrl: 'https://988lifeline.org/chat/',
    },
    {
      name: 'Crisis Text Line',
      kind: 'crisis',
      hours: 'always',
      smsNumber: '741741',
      smsKeyword: 'HOME',
    },
    {
      name: 'National Domestic Violence Hotline',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '1-800-799-7233',
      smsNumber: '88788',
      smsKeyword: 'START',
      chatUrl: 'https://www.thehotline.org/',
    },
  ],
  UY: [
    {
      name: 'Línea de Prevención del Suicidio (landline)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0800 0767',
    },
    {
      name: 'Línea de Prevención del Suicidio (mobile)',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '*0767',
    },
  ],
  VI: [
    { name: '988 Suicide & Crisis Lifeline', kind: 'crisis', hours: 'always', phoneNumber: '988' },
  ],
  VN: [
    {
      name: 'Đường dây nóng Ngày Mai',
      kind: 'crisis',
      hours: 'limited',
      phoneNumber: '096 306 1414',
    },
  ],
  ZA: [
    {
      name: 'SADAG Suicide Crisis Line',
      kind: 'crisis',
      hours: 'always',
      phoneNumber: '0800 567 567',
    },
    {
      name: 'Gender-Based Violence Command Centre',
      kind: 'abuse',
      hours: 'always',
      phoneNumber: '0800 428 428',
    },
  ],
};
