import { normalizeText } from '@tendril/domain/text';

import { CRISIS_REGIONS } from '@/data/crisis-regions';

export interface Country {
  code: string;
  name: string;
}

/** Countries with a word that starts with `query`: first those whose name does, then by name. */
export function searchCountries(query: string): Country[] {
  const prefix = normalizeText(query).replaceAll('.', '').replace(/^st /, 'saint ');
  return Object.entries(CRISIS_REGIONS)
    .filter(([code, { name, otherNames = '' }]) =>
      ` ${normalizeText(`${name} ${otherNames} ${code}`)}`
        .replaceAll('(', '')
        .includes(` ${prefix}`),
    )
    .map(([code, { name }]) => {
      const normalizedName = normalizeText(name);
      return {
        code,
        name,
        sortKey: `${normalizedName.startsWith(prefix) ? 0 : 1}${normalizedName}`,
      };
    })
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}
