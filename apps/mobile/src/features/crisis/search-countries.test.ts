import { searchCountries } from './search-countries';

describe('searchCountries', () => {
  it('lists all 250 regions for an empty query', () => {
    expect(searchCountries('')).toHaveLength(250);
  });

  it.each([
    ['  GERM ', 'DE'],
    ['reunion', 'RE'],
    ["cote d'ivoire", 'CI'],
    ['U.S.A.', 'US'],
    ['scotland', 'GB'],
    ['St. Lucia', 'LC'],
    ['ireland', 'IE'],
    ['guinea', 'GN'],
  ])('for %j lists %s first', (query, expectedCode) => {
    expect(searchCountries(query)[0]?.code).toBe(expectedCode);
  });
});
