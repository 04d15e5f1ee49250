import { View } from 'react-native';
import { useEvents } from '../hooks/useLiveUpdates';
import { useOnline } from '../hooks/useOnline';
import { Hint } from './AppText';
import EventRow from './EventRow';
import Spinner from './Spinner';

export default function ActivityFeed({ branchId, now }) {
  const events = useEvents(branchId);
  const isOnline = useOnline();

  if (!events)
    return isOnline ? <Spinner /> : <Hint>Activity shows when the connection is back.</Hint>;
  if (events.length === 0) return <Hint>No activity yet. It starts with the first order.</Hint>;
  return (
    <View>
      {events.map((event) => (
        <EventRow key={event.id} event={event} now={now} />
      ))}
    </View>
  );
}
