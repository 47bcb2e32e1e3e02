import {
  AutocompleteInput,
  DateInput,
  ReferenceInput,
  required,
  SelectInput,
} from 'react-admin';
import { CURRENCY_CHOICES } from '../utils/buildChoices.js';
import { getToday } from '../utils/getToday.js';

export const CurrencyInput = () => (
  <SelectInput
    source="currency"
    label="treasury.currency"
    choices={CURRENCY_CHOICES}
    defaultValue="XOF"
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
