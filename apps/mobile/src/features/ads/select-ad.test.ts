import { selectAd } from './select-ad';

function createAd(id: string) {
  return { id, title: 'Tea', body: 'Loose leaf', url: 'https://example.com' };
}

it('rotates through the ads, one a day', () => {
  const ads = [createAd('first'), createAd('second')];

  const selectedIds = ['1970-01-01', '1970-01-02', '1970-01-03'].map(
    (date) => selectAd(ads, new Date(date))?.id,
  );

  expect(selectedIds).toEqual(['first', 'second', 'first']);
});

it.each<object>([
  { url: 'tel:5550100' },
  { url: 'http://example.com' },
  { url: undefined },
  { title: ' ' },
  { body: { text: 'Loose leaf' } },
])('skips an ad with %p', (fields) => {
  expect(selectAd([{ ...createAd('invalid'), ...fields }], new Date())).toBeNull();
});
