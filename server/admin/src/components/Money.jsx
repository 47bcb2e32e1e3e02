import { InputAdornment, TextField, Typography } from '@mui/material';
import { useEffect, useState } from 'react';
import {
  FieldTitle,
  InputHelperText,
  required,
  useEvent,
  useFieldValue,
  useInput,
} from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { formatDecimal } from '../../../src/lib/money.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { parseAmount } from '../utils/parseAmount.js';

const SYMBOL_BY_CURRENCY = { EUR: '€', XOF: 'F CFA' };

// The form value is the amount in minor units, or the error code of unusable text.
const validateAmount = value =>
  typeof value === 'string' && value ? `fieldErrors.${value}` : undefined;

/** A guessed currency would store an amount 100 times too large or too small. */
function useCurrency(fixedCurrency) {
  const formCurrency = useWatch({ name: 'currency' });
  const currency = fixedCurrency ?? formCurrency;
  if (!SYMBOL_BY_CURRENCY[currency]) {
    throw new Error(
      `MoneyInput needs a currency prop, or a currency in the form's defaultValues (useWatch misses an input's defaultValue), received ${currency}`,
    );
  }
  return currency;
}

/**
 * A required amount, typed in euros or francs and stored in minor units. The
 * currency is the `currency` prop, or else the form's `currency` field.
 */
export const MoneyInput = ({ source, label, currency: fixedCurrency }) => {
  const currency = useCurrency(fixedCurrency);
  const { formatMoney } = useFormatters();
  const { id, field, fieldState } = useInput({
    source,
    validate: [required(), validateAmount],
  });
  const hasAmount = typeof field.value === 'number';
  const { defaultValues } = useFormState();
  const [typed, setTyped] = useState(null);
  const [shownCurrency, setShownCurrency] = useState(currency);
  // A value that the form loaded replaces what was typed.
  const isTyped = typed !== null && typed.value === field.value;
  const loadedText = hasAmount
    ? formatDecimal(field.value, shownCurrency).replace(/\.00$/, '')
    : '';
  const text = isTyped ? typed.text : loadedText;

  function applyText(newText) {
    const { amountMinor, errorCode } = parseAmount(newText, currency);
    const value = newText.trim() ? (amountMinor ?? errorCode) : '';
    setTyped({ text: newText, value });
    field.onChange(value);
  }

  // The same text is another number of minor units in another currency. An
  // amount that was loaded together with its currency is already right.
  const applyCurrency = useEvent(newCurrency => {
    if (
      newCurrency !== shownCurrency &&
      (isTyped || newCurrency !== defaultValues.currency)
    ) {
      applyText(text);
    }
    setShownCurrency(newCurrency);
  });
  useEffect(() => applyCurrency(currency), [applyCurrency, currency]);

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
