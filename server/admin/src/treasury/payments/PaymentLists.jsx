import { Box, Button } from '@mui/material';
import { useState } from 'react';
import {
  AutocompleteInput,
  DateInput,
  FilterLiveForm,
  ReferenceInput,
  SelectInput,
  useListContext,
  useTranslate,
} from 'react-admin';
import { CheckCircle, CreditCard } from 'react-feather';
import { ChipFilter, SearchFilter } from '../../components/Filters.jsx';
import { IconTile } from '../../components/IconTile.jsx';
import { ListPage } from '../../components/ListPage.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { MoneyField } from '../../components/Money.jsx';
import { AutoGrid } from '../../components/Page.jsx';
import { StatusTag, Tag } from '../../components/Tag.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';
import { CURRENCY_CHOICES } from '../../utils/buildChoices.js';
import {
  getPurpose,
  KIND_CHOICES,
  METHOD_CHOICES,
  METHOD_ICONS,
  STATUS_CHOICES,
} from '../paymentChoices.js';

const FILTER_PROPS = { helperText: false, margin: 'none', sx: { minWidth: 0 } };

const PaymentRow = ({ record: payment }) => {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const { method, reviewReason } = payment;
  const details = [
    formatDate(payment.paidAt ?? payment.createdAt),
    translate(`payments.methods.${method}`),
    getPurpose(payment, translate),
    payment.transferReference ?? payment.receiptNumber,
  ];
  return (
    <ListRow
      to={`/payments/${payment.id}/show`}
      leading={<IconTile icon={METHOD_ICONS[method]} />}
      title={payment.payerName ?? translate('common.anonymous')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <>
          <MoneyField />
          {reviewReason ? (
            <Tag
              tone="warning"
              label={translate(`review.reasons.${reviewReason}`)}
            />
          ) : (
            <StatusTag status={payment.status} />
          )}
        </>
      }
    />
  );
};

/** On a phone, the secondary filters stay collapsed until one is needed. */
const PaymentFilters = () => {
  const translate = useTranslate();
  const { q, status, ...secondaryFilters } = useListContext().filterValues;
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || Object.keys(secondaryFilters).length > 0;
  return (
    <>
      <SearchFilter label="payments.search" />
      <ChipFilter source="status" choices={STATUS_CHOICES} />
      {!isExpanded && (
        <Button
          onClick={() => setIsOpened(true)}
          sx={{ display: { sm: 'none' } }}
        >
          {translate('payments.moreFilters')}
        </Button>
      )}
      <Box
        sx={{
          width: '100%',
          display: { xs: isExpanded ? 'block' : 'none', sm: 'block' },
        }}
      >
        <FilterLiveForm>
          <AutoGrid minWidth={150} rowGap={1.5}>
            <SelectInput
              source="method"
              label="payments.method"
              choices={METHOD_CHOICES}
              {...FILTER_PROPS}
            />
            <SelectInput
              source="kind"
              label="payments.kind"
              choices={KIND_CHOICES}
              {...FILTER_PROPS}
            />
            <SelectInput
              source="currency"
              label="treasury.currency"
              choices={CURRENCY_CHOICES}
              {...FILTER_PROPS}
            />
            <ReferenceInput source="projectId" reference="projects">
              <AutocompleteInput label="treasury.project" {...FILTER_PROPS} />
            </ReferenceInput>
            <DateInput source="from" label="treasury.from" {...FILTER_PROPS} />
            <DateInput source="to" label="treasury.to" {...FILTER_PROPS} />
          </AutoGrid>
        </FilterLiveForm>
      </Box>
    </>
  );
};

export const PaymentList = () => (
  <ListPage
    title="payments.title"
    subtitle="payments.subtitle"
    createLabel="cash.title"
    filters={<PaymentFilters />}
    Row={PaymentRow}
    empty={{
      icon: CreditCard,
      title: 'payments.emptyTitle',
      message: 'payments.emptyMessage',
    }}
  />
);

export const ReviewList = () => (
  <ListPage
    resource="payments"
    filter={{ underReview: true }}
    disableSyncWithLocation
    title="review.title"
    subtitle="review.subtitle"
    Row={PaymentRow}
    empty={{
      icon: CheckCircle,
      tone: 'success',
      title: 'review.emptyTitle',
      message: 'review.emptyMessage',
    }}
  />
);
