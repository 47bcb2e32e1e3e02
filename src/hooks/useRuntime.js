import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/**
 * The clients and stores of this launch, as built by createRuntime.
 * Screens use the narrower hooks (useAdapters, useApiClient, useSession).
 */
export const useRuntime = () => useContext(RuntimeContext);
