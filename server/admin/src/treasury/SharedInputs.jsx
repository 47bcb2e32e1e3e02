import {
  AutocompleteInput,
  DateInput,
  ReferenceInput,
  required,
  SelectInput,
} from 'react-admin';
import { CURRENCY_CHOICES } from '../utils/buildChoices.js';
import { buildRequestDefaults } from '../utils/generateRequestId.js';
import { getToday } from '../utils/getToday.js';

export const buildCreateDefaults = () => ({
  currency: 'XOF',
  ...buildRequestDefaults(),
});

export const CurrencyInput = () => (
  <SelectInput
    source="currency"
    label="treasury.currency"
    choices={CURRENCY_CHOICES}
    validate={required()}
  />
);

export const PastDateInput = ({ label }) => (
  <DateInput
    source="date"
    label={label}
    defaultValue={getToday()}
    validate={required()}
  />
);

/** An empty value is the general fund. */
export const FundInput = () => (
  <ReferenceInput source="projectId" reference="projects">
    <AutocompleteInput
      label="treasury.project"
      helperText="treasury.projectHint"
    />
  </ReferenceInput>
);
