import { Button, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Check, Eye, EyeOff, Heart } from 'react-feather';
import { ChipFilter } from '../components/Filters.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { Tag } from '../components/Tag.jsx';
import { useApiMutation } from '../hooks/useApi.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { buildChoices } from '../utils/buildChoices.js';

const VIEW_CHOICES = buildChoices('wall.views', ['flagged', 'hidden']);
const ICON_BY_DECISION = { hide: EyeOff, restore: Eye, keep: Check };
const BODY_BY_DECISION = {
  hide: { hiddenFromWall: true },
  restore: { hiddenFromWall: false },
  keep: {},
};

const ReviewButton = ({ entry, decision }) => {
  const translate = useTranslate();
  const review = useApiMutation(`donations/${entry.id}`, {
    method: 'PATCH',
    successMessage: `wall.${decision}Done`,
  });
  const Icon = ICON_BY_DECISION[decision];
  return (
    <Button
      variant={
        decision === 'hide' && entry.flagCount > 0 ? 'contained' : 'text'
      }
      startIcon={<Icon size={16} />}
      loading={review.isPending}
      onClick={() => review.mutate(BODY_BY_DECISION[decision])}
    >
      {translate(`wall.${decision}`)}
    </Button>
  );
};

const Row = ({ record }) => {
  const translate = useTranslate();
  const { formatMoney, formatDateTime } = useFormatters();
  const { displayName, flagCount, hiddenFromWall, publicMessage } = record;
  const target =
    record.projectTitle ??
    translate(
      record.projectId ? 'wall.unpublishedProject' : 'common.generalFund',
    );
  return (
    <ListRow
      leading={<PersonAvatar name={displayName} />}
      title={`${displayName ?? translate('common.anonymous')} · ${formatMoney(record.amountMinor, record.currency)}`}
      subtitle={`${target} · ${formatDateTime(record.paidAt)}`}
      trailing={
        <>
          {hiddenFromWall && <Tag label={translate('wall.hiddenTag')} />}
          {flagCount > 0 && (
            <Tag
              label={translate('wall.flagCount', { smart_count: flagCount })}
              tone="danger"
            />
          )}
          {flagCount > 0 && <ReviewButton entry={record} decision="keep" />}
          <ReviewButton
            entry={record}
            decision={hiddenFromWall ? 'restore' : 'hide'}
          />
        </>
      }
    >
      {publicMessage && (
        <Typography sx={{ mt: 0.5 }}>{publicMessage}</Typography>
      )}
    </ListRow>
  );
};

export const WallList = () => (
  <ListPage
    title="wall.title"
    subtitle="wall.subtitle"
    filters={<ChipFilter source="view" choices={VIEW_CHOICES} />}
    Row={Row}
    empty={{
      icon: Heart,
      title: 'wall.emptyTitle',
      message: 'wall.emptyMessage',
    }}
  />
);
