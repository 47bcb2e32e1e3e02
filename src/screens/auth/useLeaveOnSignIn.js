import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSession } from '../../hooks/useSession';

const CREDENTIAL_ROUTES = [
  'SignIn',
  'CreateAccount',
  'ResetPassword',
  'ChangePassword',
];

/** Once a new session starts, returns to the screen that asked for it. Returns whether one has started. */
export const useLeaveOnSignIn = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { token } = useSession();
  const [initialToken] = useState(token);
  const hasNewSession = token !== null && token !== initialToken;

  useEffect(() => {
    if (hasNewSession && isFocused) {
      const { routes } = navigation.getState();
      const firstIndex = routes.findIndex(({ name }) =>
        CREDENTIAL_ROUTES.includes(name),
      );
      navigation.pop(routes.length - firstIndex);
    }
  }, [hasNewSession, isFocused, navigation]);

  return hasNewSession;
};
