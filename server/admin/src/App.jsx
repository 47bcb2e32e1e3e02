import { QueryClient } from '@tanstack/react-query';
import { Admin, CanAccess, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { dataProvider } from './api/dataProvider.js';
import { listAreaEntries } from './areas.js';
import { createAuthProvider } from './auth/createAuthProvider.js';
import { SignInPage } from './auth/SignInPage.jsx';
import { DashboardPage } from './dashboard/DashboardPage.jsx';
import { i18nProvider } from './i18n/i18nProvider.js';
import { Layout } from './layout/Layout.jsx';
import {
  AccessDeniedPage,
  ConnectionErrorPage,
  NotFoundPage,
} from './layout/StatusPages.jsx';
import { theme } from './theme.js';

const resources = listAreaEntries('resources');
const routes = listAreaEntries('routes');

const authProvider = createAuthProvider(
  [...resources, ...routes]
    .filter(entry => entry.adminOnly)
    .map(entry => entry.name ?? entry.path),
);

// Without `networkMode`, an offline save would wait silently instead of failing.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export const App = () => (
  <Admin
    accessDenied={AccessDeniedPage}
    authenticationError={ConnectionErrorPage}
    authProvider={authProvider}
    catchAll={NotFoundPage}
    darkTheme={null}
    dashboard={DashboardPage}
    dataProvider={dataProvider}
    disableTelemetry
    i18nProvider={i18nProvider}
    layout={Layout}
    loginPage={SignInPage}
    queryClient={queryClient}
    requireAuth
    theme={theme}
    title="Yiriwa"
  >
    {resources.map(({ adminOnly, ...props }) => (
      <Resource key={props.name} {...props} />
    ))}
    <CustomRoutes>
      {routes.map(({ path, Component }) => (
        <Route
          key={path}
          path={path}
          element={
            <CanAccess
              action="show"
              resource={path}
              accessDenied={<AccessDeniedPage />}
            >
              <Component />
            </CanAccess>
          }
        />
      ))}
    </CustomRoutes>
  </Admin>
);
