import { List } from '@mui/material';
import { useTranslate } from 'react-admin';
import {
  AlertTriangle,
  Award,
  Check,
  CornerUpLeft,
  Plus,
  X,
} from 'react-feather';
import { IconTile } from '../../components/IconTile.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { MoneyField } from '../../components/Money.jsx';
import { Section } from '../../components/Page.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';

const TILE_BY_EVENT_TYPE = {
  created: { icon: Plus, tone: 'neutral' },
  failed: { icon: X, tone: 'danger' },
  paid: { icon: Check, tone: 'success' },
  refund_requested: { icon: CornerUpLeft, tone: 'warning' },
  refunded: { icon: CornerUpLeft, tone: 'danger' },
  review_required: { icon: AlertTriangle, tone: 'warning' },
  membership_granted: { icon: Award, tone: 'success' },
  review_resolved: { icon: Check, tone: 'primary' },
};

const EventRow = ({ event, payment }) => {
  const translate = useTranslate();
  const { formatDate, formatDateTime } = useFormatters();
  const { type, source, occurredAt, recordedAt } = event;
  const isCancellation = type === 'failed' && payment.method === 'transfer';
  const details = [
    formatDate(occurredAt) === formatDate(recordedAt)
      ? formatDateTime(occurredAt)
      : translate('payments.recordedLater', {
          date: formatDate(occurredAt),
          recordedDate: formatDate(recordedAt),
        }),
    event.staffUserName ?? (source && translate(`payments.sources.${source}`)),
    event.reviewReason && translate(`review.reasons.${event.reviewReason}`),
  ];
  return (
    <ListRow
      leading={<IconTile size={36} {...TILE_BY_EVENT_TYPE[type]} />}
      title={translate(
        `payments.events.${isCancellation ? 'cancelled' : type}`,
      )}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        event.amountMinor && (
          <MoneyField record={event} currency={payment.currency} />
        )
      }
    />
  );
};

export const PaymentHistory = ({ payment }) => {
  const { createdAt } = payment;
  const creation = {
    id: 'created',
    type: 'created',
    occurredAt: createdAt,
    recordedAt: createdAt,
  };
  return (
    <Section title="payments.history">
      <List disablePadding sx={{ mx: -2 }}>
        {[creation, ...payment.events].map(event => (
          <EventRow key={event.id} event={event} payment={payment} />
        ))}
      </List>
    </Section>
  );
};
