/** Cuts `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The form in which typed text is compared: no case, accents, curly quotes or extra spaces. */
export function normalizeText(text: string): string {
  return collapseWhitespace(
    text
      .replace(/[‘’ʼ`´]/g, "'")
      .replace(/[“”„]/g, '"')
      .normalize('NFKD')
      .replace(/[\p{Mn}\p{Cf}]/gu, '')
      .toLowerCase(),
  );
}

/** The normalized words of `query`. A match contains all of them, in any order. */
export function splitSearchTerms(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}

/** The code point of zero in Arabic-Indic, Persian, Devanagari and Bengali digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

/** A phone's number pad can type the digits of the phone's language. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const values = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
    return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
  });
}
