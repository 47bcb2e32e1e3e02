import { InputAdornment, TextField, Typography } from '@mui/material';
import { useEffect, useState } from 'react';
import {
  FieldTitle,
  InputHelperText,
  required,
  useFieldValue,
  useInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { formatDecimal } from '../../../src/lib/money.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { parseAmount } from '../utils/parseAmount.js';

const SYMBOL_BY_CURRENCY = { EUR: '€', XOF: 'F CFA' };

// The form value is the amount in minor units, or the error code of unusable text.
const validateAmount = value =>
  typeof value === 'string' && value ? `fieldErrors.${value}` : undefined;

/**
 * A required amount, typed in euros or francs and stored in minor units. The
 * currency is the `currency` prop, or else the form's `currency` field.
 */
export const MoneyInput = ({ source, label, currency: fixedCurrency }) => {
  const formCurrency = useWatch({ name: 'currency' });
  const currency = fixedCurrency ?? formCurrency ?? 'EUR';
  const { formatMoney } = useFormatters();
  const { id, field, fieldState } = useInput({
    source,
    validate: [required(), validateAmount],
  });
  const hasAmount = typeof field.value === 'number';
  // Null until the user types, so that a value loaded later still appears.
  const [typedText, setTypedText] = useState(null);
  const [shownCurrency, setShownCurrency] = useState(currency);
  const text =
    typedText ??
    (hasAmount
      ? formatDecimal(field.value, shownCurrency).replace(/\.00$/, '')
      : '');

  function applyText(newText) {
    const { amountMinor, errorCode } = parseAmount(newText, currency);
    setTypedText(newText);
    field.onChange(newText.trim() ? (amountMinor ?? errorCode) : null);
  }

  // The same text is another number of minor units in another currency.
  useEffect(() => {
    if (currency !== shownCurrency) {
      setShownCurrency(currency);
      applyText(text);
    }
  });

  return (
    <TextField
      id={id}
      name={field.name}
      inputRef={field.ref}
      size="small"
      label={<FieldTitle label={label} source={source} isRequired />}
      value={text}
      onChange={event => applyText(event.target.value)}
      onBlur={field.onBlur}
      error={fieldState.invalid}
      helperText={
        <InputHelperText
          error={fieldState.error?.message}
          helperText={
            hasAmount ? <>{formatMoney(field.value, currency)}</> : undefined
          }
        />
      }
      slotProps={{
        htmlInput: { inputMode: 'decimal' },
        input: {
          endAdornment: (
            <InputAdornment position="end">
              {SYMBOL_BY_CURRENCY[currency]}
            </InputAdornment>
          ),
        },
      }}
    />
  );
};

/** The record's amount, in the `currency` prop or else the record's currency. */
export const MoneyField = ({
  source = 'amountMinor',
  currency,
  record,
  ...textProps
}) => {
  const { formatMoney } = useFormatters();
  const amountMinor = useFieldValue({ source, record });
  const recordCurrency = useFieldValue({ source: 'currency', record });
  return (
    <Typography
      component="span"
      variant="subtitle1"
      noWrap
      sx={{ fontWeight: 700, fontVariantNumeric: 'tabular-nums' }}
      {...textProps}
    >
      {formatMoney(amountMinor, currency ?? recordCurrency)}
    </Typography>
  );
};
