import { useMemo } from 'react';
import {
  AutocompleteInput,
  SelectInput,
  useLocaleState,
  required,
} from 'react-admin';
import { listCountryChoices } from './countries.js';

const LANGUAGE_CHOICES = [
  { id: 'fr', name: 'Français' },
  { id: 'en', name: 'English' },
];

export const CountryInput = props => {
  const [language] = useLocaleState();
  const choices = useMemo(() => listCountryChoices(language), [language]);
  return (
    <AutocompleteInput
      source="country"
      label="members.fields.country"
      choices={choices}
      translateChoice={false}
      {...props}
    />
  );
};

export const LanguageInput = props => (
  <SelectInput
    source="language"
    label="members.fields.language"
    choices={LANGUAGE_CHOICES}
    translateChoice={false}
    defaultValue="fr"
    validate={required()}
    {...props}
  />
);
