import {
  hasUsableData,
  QueryFallback,
  RefreshFailureNotice,
} from './QueryStates';
import { StateView } from './StateView';

/**
 * Renders a useQuery result: skeleton, error with retry, empty or children(data).
 * Cached data outlives a failed refresh. empty is StateView props, shown when isEmpty(data).
 */
export const QueryView = ({ query, skeleton, isEmpty, empty, children }) => {
  if (!hasUsableData(query)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <RefreshFailureNotice query={query} />
      {isEmpty?.(query.data) ? <StateView {...empty} /> : children(query.data)}
    </>
  );
};
