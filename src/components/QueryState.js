import { isRefusal, messageOf } from '../utils/errors';
import Button from './Button';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

/** Saved data outlives a failed read, but not the server's word that it is no longer the user's. */
export const dataToShow = ({ data, error }) => (isRefusal(error) ? undefined : data);

/** Draws `children(data)`, or else a spinner or what went wrong. */
export default function QueryState({ query, children }) {
  const data = dataToShow(query);
  if (data !== undefined) return children(data);
  if (!query.error) return <Spinner />;

  const isOffline = query.error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud' : 'exclamation-circle'}
      title={isOffline ? 'Nothing saved to show' : 'Could not load this'}
      message={messageOf(query.error)}
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
