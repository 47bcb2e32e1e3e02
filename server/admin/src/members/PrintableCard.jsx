import { Box, Stack } from '@mui/material';
import { useTranslate } from 'react-admin';
import logoUrl from '../../../public/logo.svg';
import { gradientStyle } from '../components/gradientStyle.js';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { colors } from '../tokens.js';

const LONG_NAME_LENGTH = 32;
const PHOTO_SIZE = 40;

// The size of a bank card (ISO/IEC 7810 ID-1).
const cardStyle = {
  width: '85.6mm',
  height: '54mm',
  flexShrink: 0,
  overflow: 'hidden',
  border: `0.2mm solid ${colors.inputBorder}`,
  borderRadius: '3mm',
  bgcolor: colors.surface,
  fontSize: '7pt',
  lineHeight: 1.25,
  printColorAdjust: 'exact',
};

const CardHeader = ({ foundationName }) => {
  const translate = useTranslate();
  return (
    <Stack
      direction="row"
      sx={{
        ...gradientStyle,
        height: '12mm',
        flexShrink: 0,
        px: '3.5mm',
        gap: '2mm',
        alignItems: 'center',
        borderBottom: `0.7mm solid ${colors.accent}`,
      }}
    >
      <Box
        component="img"
        src={logoUrl}
        alt=""
        sx={{
          width: '7mm',
          height: '7mm',
          p: '0.7mm',
          borderRadius: '1.8mm',
          bgcolor: colors.surface,
        }}
      />
      <Box sx={{ flex: 1, fontSize: '9pt', lineHeight: 1.1, fontWeight: 800 }}>
        {foundationName}
      </Box>
      <Box sx={{ fontWeight: 600 }}>{translate('members.card.title')}</Box>
    </Stack>
  );
};

export const PrintableCard = ({ card }) => {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  return (
    <Stack sx={cardStyle}>
      <CardHeader foundationName={card.foundationName} />
      <Stack
        direction="row"
        sx={{ flex: 1, minHeight: 0, alignItems: 'center' }}
      >
        <Stack
          sx={{
            flex: 1,
            minWidth: 0,
            height: '100%',
            py: '2.8mm',
            pl: '3.5mm',
            gap: '1mm',
          }}
        >
          <PersonAvatar
            name={card.fullName}
            photoUrl={card.photoUrl}
            size={PHOTO_SIZE}
          />
          <Box
            sx={{
              overflow: 'hidden',
              fontSize:
                card.fullName.length > LONG_NAME_LENGTH ? '7pt' : '11pt',
              lineHeight: 1.15,
              fontWeight: 800,
              overflowWrap: 'anywhere',
            }}
          >
            {card.fullName}
          </Box>
          <Box
            sx={{
              color: colors.primary,
              fontSize: '9pt',
              fontWeight: 700,
              letterSpacing: '0.04em',
            }}
          >
            {card.memberNumber}
          </Box>
          <Box sx={{ mt: 'auto', color: colors.textMuted }}>
            {translate('members.card.validUntil')}{' '}
            <Box component="strong" sx={{ color: colors.text }}>
              {formatDate(card.validUntil)}
            </Box>
          </Box>
        </Stack>
        <Box
          component="img"
          src={card.qrCodeUrl}
          alt={translate('members.card.qrCode')}
          sx={{ width: '40mm', height: '40mm', mr: '0.6mm' }}
        />
      </Stack>
    </Stack>
  );
};
