// Chooses a country by name, code or calling code: as a sheet, or as a field that opens one.
import { type CountryCode, getCountryCallingCode } from 'libphonenumber-js';
import { useMemo } from 'react';
import { countryName } from '@/constants/country-names';
import { COUNTRIES, flagOf } from '@/shared/countries';
import { PickerSheet, type PickerSheetProps, Select, type SelectProps } from './picker';
import { Text } from './text';

const OTHER_NAMES: Record<string, string> = { GB: 'UK Britain England', US: 'USA America', TR: 'Turkey' };

export const Flag = ({ country, size = 20 }: { country: string; size?: number }) => (
  <Text aria-hidden size={size}>
    {flagOf(country)}
  </Text>
);

const useCountryOptions = (countries: readonly string[] = COUNTRIES) =>
  useMemo(
    () =>
      countries
        .map((country) => ({
          value: country,
          label: countryName(country),
          detail: `+${getCountryCallingCode(country as CountryCode)}`,
          keywords: `${country} ${OTHER_NAMES[country] ?? ''}`,
          left: <Flag country={country} />,
        }))
        .sort((one, other) => one.label.localeCompare(other.label)),
    [countries],
  );

/** `countries` defaults to those in which a workspace can hold numbers. */
type ForCountries<Props> = Omit<Props, 'options'> & { countries?: readonly string[] };

export const CountrySheet = ({ countries, ...sheet }: ForCountries<PickerSheetProps<string>>) => (
  <PickerSheet {...sheet} options={useCountryOptions(countries)} />
);

export const CountrySelect = ({ countries, ...select }: ForCountries<SelectProps<string>>) => (
  <Select {...select} options={useCountryOptions(countries)} />
);
