import { Button } from '@mui/material';
import { useTranslate } from 'react-admin';
import { AlertTriangle, Compass, Lock, WifiOff } from 'react-feather';
import { StateView } from '../components/StateView.jsx';

const StatusPage = props => {
  const translate = useTranslate();
  return (
    <StateView {...props}>
      <Button variant="outlined" href="/admin/">
        {translate('layout.backToDashboard')}
      </Button>
    </StateView>
  );
};

export const NotFoundPage = () => (
  <StatusPage icon={Compass} title="layout.notFound" />
);

export const AccessDeniedPage = () => (
  <StatusPage icon={Lock} tone="warning" title="errors.forbidden" />
);

export const ConnectionErrorPage = () => (
  <StatusPage icon={WifiOff} tone="danger" title="errors.network_error" />
);

export const UnexpectedErrorPage = () => (
  <StatusPage
    icon={AlertTriangle}
    tone="danger"
    title="errors.internal_error"
  />
);
