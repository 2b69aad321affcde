// Chooses a country by name, code or calling code: as a sheet, or as a field that opens one.
import { useMemo } from 'react';
import { callingCode, COUNTRIES, countryName, flagOf, searchCountries } from '@/shared/countries';
import { PickerSheet, type PickerSheetProps, Select, type SelectProps } from './picker';
import { Text } from './text';

export const Flag = ({ country, size = 20 }: { country: string; size?: number }) => (
  <Text aria-hidden size={size}>
    {flagOf(country)}
  </Text>
);

function useCountryChoices(countries: readonly string[] = COUNTRIES) {
  return useMemo(() => {
    const search = (text: string) =>
      searchCountries(countries, text).map((country) => ({
        value: country,
        label: countryName(country),
        detail: callingCode(country),
        left: <Flag country={country} />,
      }));
    return { options: search(''), search };
  }, [countries]);
}

/** `countries` defaults to those in which a workspace can hold numbers. */
type ForCountries<Props> = Omit<Props, 'options'> & { countries?: readonly string[] };

export const CountrySheet = ({ countries, ...sheet }: ForCountries<PickerSheetProps<string>>) => (
  <PickerSheet {...sheet} {...useCountryChoices(countries)} />
);

export const CountrySelect = ({ countries, ...select }: ForCountries<SelectProps<string>>) => (
  <Select {...select} {...useCountryChoices(countries)} />
);
