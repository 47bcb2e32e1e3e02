import {
  AppBar,
  Box,
  CssBaseline,
  Drawer,
  IconButton,
  Toolbar,
  useMediaQuery,
} from '@mui/material';
import { Suspense, useEffect, useState } from 'react';
import { useTranslate } from 'react-admin';
import { ErrorBoundary } from 'react-error-boundary';
import { Menu as MenuIcon } from 'react-feather';
import { useLocation } from 'react-router-dom';
import { SessionExpiredDialog } from '../auth/SessionExpiredDialog.jsx';
import { Brand } from '../components/Brand.jsx';
import { LoadingState } from '../components/StateView.jsx';
import { useLiveConversations } from '../inbox/useLiveConversations.js';
import { Sidebar } from './Sidebar.jsx';
import { UnexpectedErrorPage } from './StatusPages.jsx';

const SIDEBAR_WIDTH = 256;

export const Layout = ({ children }) => {
  const translate = useTranslate();
  const location = useLocation();
  useLiveConversations();
  const isWide = useMediaQuery(theme => theme.breakpoints.up('md'), {
    noSsr: true,
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useEffect(() => setIsMenuOpen(false), [location]);
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [location.pathname]);

  return (
    <Box sx={{ pl: { md: `${SIDEBAR_WIDTH}px` }, '@media print': { pl: 0 } }}>
      <CssBaseline />
      <SessionExpiredDialog />
      {!isWide && (
        <AppBar
          position="sticky"
          color="secondary"
          elevation={0}
          sx={{ displayPrint: 'none' }}
        >
          <Toolbar sx={{ gap: 1 }}>
            <IconButton
              color="inherit"
              edge="start"
              aria-label={translate('ra.action.open_menu')}
              onClick={() => setIsMenuOpen(true)}
            >
              <MenuIcon />
            </IconButton>
            <Brand />
          </Toolbar>
        </AppBar>
      )}
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        open={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        keepMounted
        sx={{ displayPrint: 'none' }}
        slotProps={{
          paper: {
            'aria-label': isWide ? undefined : translate('layout.menu'),
            sx: { width: SIDEBAR_WIDTH, border: 0, scrollPaddingBottom: 120 },
          },
        }}
      >
        <Sidebar />
      </Drawer>
      <Box
        component="main"
        sx={{ maxWidth: 1200, mx: 'auto', p: { xs: 2, md: 4 } }}
      >
        <ErrorBoundary
          FallbackComponent={UnexpectedErrorPage}
          resetKeys={[location.pathname]}
        >
          <Suspense fallback={<LoadingState />}>{children}</Suspense>
        </ErrorBoundary>
      </Box>
    </Box>
  );
};
