import { Box, ListItemButton, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { NavLink } from 'react-router-dom';
import { listAreaEntries } from '../areas.js';
import { useDashboard } from '../hooks/useDashboard.js';
import { useRoleFilter } from '../hooks/useRoleFilter.js';
import { colors } from '../tokens.js';

const SECTIONS = [
  'overview',
  'community',
  'content',
  'money',
  'administration',
];

const MenuLink = ({ label, icon: Icon, to, href, badgeCount }) => {
  const translate = useTranslate();
  return (
    <ListItemButton
      {...(href ? { href } : { component: NavLink, to })}
      sx={{
        gap: 1.5,
        px: 1.5,
        py: 0,
        minHeight: { xs: 44, md: 36 },
        borderRadius: '10px',
        fontSize: 14,
        fontWeight: 600,
        '&:hover': { bgcolor: 'rgb(255 255 255 / 10%)' },
        '&.active': { bgcolor: colors.surface, color: colors.navy },
      }}
    >
      <Icon size={18} aria-hidden />
      <Box component="span" sx={{ flex: 1 }}>
        {translate(label)}
      </Box>
      {badgeCount > 0 && (
        <Box
          component="span"
          sx={{
            px: 1,
            borderRadius: 1,
            fontSize: 12,
            lineHeight: '20px',
            color: colors.navy,
            bgcolor: colors.accent,
          }}
        >
          {badgeCount}
        </Box>
      )}
    </ListItemButton>
  );
};

export const Menu = () => {
  const translate = useTranslate();
  const { data: dashboard } = useDashboard();
  const menuItems = listAreaEntries('menuItems').filter(useRoleFilter());
  return SECTIONS.map(section => {
    const sectionItems = menuItems.filter(item => item.section === section);
    return (
      sectionItems.length > 0 && (
        <div key={section}>
          {section !== 'overview' && (
            <Typography
              sx={{
                mt: 1.5,
                mb: 0.5,
                px: 1.5,
                fontSize: 11,
                fontWeight: 600,
                letterSpacing: '0.08em',
                textTransform: 'uppercase',
                opacity: 0.75,
              }}
            >
              {translate(`layout.sections.${section}`)}
            </Typography>
          )}
          {sectionItems.map(item => (
            <MenuLink
              key={item.label}
              {...item}
              badgeCount={dashboard?.[item.badgeField]}
            />
          ))}
        </div>
      )
    );
  });
};
