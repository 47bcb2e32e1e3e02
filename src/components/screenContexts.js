import { createContext } from 'react';

/** Height at the bottom of the Screen's body that scrolled content must clear. */
export const ContentClearanceContext = createContext(0);

/** True once the Screen's body has scrolled away from its top. */
export const IsScrolledContext = createContext(false);
