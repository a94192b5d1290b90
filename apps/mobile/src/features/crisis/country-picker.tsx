import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ScreenList } from '@/components/screen-list';
import { StateView } from '@/components/state-view';
import { TextField } from '@/components/text-field';
import { BORDER_WIDTHS, createThemedStyles, GUTTER, SPACING } from '@/constants/theme';

import { searchCountries, type Country } from './search-countries';
import { useCrisisCountry } from './use-crisis-country';

interface CountryPickerProps {
  /** Called after the choice is stored. */
  onSelect: (countryCode: string) => unknown;
}

/** A search field over a list that fills its parent. */
export function CountryPicker({ onSelect }: CountryPickerProps): ReactElement {
  const styles = useStyles();
  const { countryCode, selectCountry } = useCrisisCountry();
  const [query, setQuery] = useState('');
  const matches = searchCountries(query);
  const countries = [
    ...matches.filter(({ code }) => code === countryCode),
    ...matches.filter(({ code }) => code !== countryCode),
  ];

  function renderCountry({ item: { code, name } }: { item: Country }): ReactElement {
    const isSelected = code === countryCode;
    return (
      <View style={styles.row}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          label={name}
          trailing={isSelected ? <Icon name="check" /> : null}
          onPress={() => {
            selectCountry(code);
            return onSelect(code);
          }}
        />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <TextField
          label="Search countries"
          isLabelHidden
          icon="search"
          placeholder="Search"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScreenList
        role="radiogroup"
        aria-label="Countries"
        data={countries}
        keyExtractor={({ code }) => code}
        renderItem={renderCountry}
        ListEmptyComponent={
          <StateView kind="empty" title="No country matches that" message="Try its English name." />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  row: { borderBottomWidth: BORDER_WIDTHS.thin, borderColor: colors.border },
}));
