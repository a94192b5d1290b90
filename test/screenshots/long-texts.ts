import {
  MAX_JOURNAL_ENTRY_LENGTH,
  MAX_MEMORY_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SMALL_STEP_LENGTH,
} from '@tendril/domain/limits';

const SENTENCE = 'Walk to the river before work and leave my phone on the kitchen counter. ';

export const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg'.padEnd(MAX_NAME_LENGTH, 'e');
export const LONGEST_STEP = '🌱 '.padEnd(MAX_SMALL_STEP_LENGTH, SENTENCE);
export const LONGEST_NOTE = '🌱 '.padEnd(MAX_MEMORY_LENGTH, SENTENCE);
export const LONGEST_MESSAGE = '😩 '.padEnd(MAX_MESSAGE_LENGTH, SENTENCE);
export const LONGEST_ENTRY = '😩 '.padEnd(MAX_JOURNAL_ENTRY_LENGTH, SENTENCE);
export const UNBROKEN_TEXT = 'A'.padEnd(90, 'a');
export const RIGHT_TO_LEFT_TEXT = 'لم أنم جيدًا منذ أسبوع، وأفكاري لا تتوقف في الليل. ماذا أفعل؟ 😔';
