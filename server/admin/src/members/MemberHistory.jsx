import { List, Typography } from '@mui/material';
import { useLocaleState, useTranslate } from 'react-admin';
import { Award, Heart } from 'react-feather';
import { IconTile } from '../components/IconTile.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { MoneyField } from '../components/Money.jsx';
import { Section } from '../components/Page.jsx';
import { StatusTag, Tag } from '../components/Tag.jsx';
import { useFormatters } from '../hooks/useFormatters.js';

const HistorySection = ({ title, emptyMessage, children }) => {
  const translate = useTranslate();
  return (
    <Section title={title}>
      {children.length > 0 ? (
        <List disablePadding sx={{ mx: -2, mb: -1 }}>
          {children}
        </List>
      ) : (
        <Typography color="textSecondary">{translate(emptyMessage)}</Typography>
      )}
    </Section>
  );
};

export const MemberHistory = ({ member }) => {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const { formatDate } = useFormatters();
  return (
    <>
      <HistorySection title="members.periods" emptyMessage="members.noPeriods">
        {member.periods.map(period => (
          <ListRow
            key={period.id}
            leading={<IconTile icon={Award} />}
            title={`${formatDate(period.startDate)} – ${formatDate(period.endDate)}`}
            subtitle={language === 'fr' ? period.planNameFr : period.planNameEn}
            trailing={
              period.paymentId ? (
                <StatusTag status="succeeded" />
              ) : (
                <Tag label={translate('members.enteredByStaff')} />
              )
            }
          />
        ))}
      </HistorySection>
      <HistorySection
        title="members.payments"
        emptyMessage="members.noPayments"
      >
        {member.payments.map(payment => (
          <ListRow
            key={payment.id}
            to={`/payments/${payment.id}/show`}
            leading={
              <IconTile icon={payment.kind === 'donation' ? Heart : Award} />
            }
            title={translate(`members.paymentKinds.${payment.kind}`)}
            subtitle={[
              formatDate(payment.paidAt ?? payment.createdAt),
              payment.receiptNumber,
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <>
                <MoneyField record={payment} />
                <StatusTag status={payment.status} />
              </>
            }
          />
        ))}
      </HistorySection>
    </>
  );
};
