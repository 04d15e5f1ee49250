import { useState } from 'react';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import { DASH } from '../../utils/format';
import { Hint } from '../AppText';
import Button from '../Button';
import ExplainedCard from './ExplainedCard';
import Table from './Table';

const SHOWN_AT_FIRST = 10;

export default function StaffCard({ dashboard }) {
  const openOrders = useOpenOrders();
  const [showsAll, setShowsAll] = useState(false);
  const people = dashboard.staff.filter((person) => person.user_id);
  const hidden = showsAll ? [] : people.slice(SHOWN_AT_FIRST);

  const rows = dashboard.staff
    .filter((person) => !hidden.includes(person))
    .map((person) => {
      const { user_id, name, done_today, overdue, on_time, due } = person;
      return {
        key: String(user_id),
        name: name ?? 'Unassigned',
        cells: user_id
          ? [done_today, overdue, due > 0 ? `${on_time} of ${due}` : DASH]
          : [DASH, overdue, DASH],
        onPress: () => openOrders(name ? `Tasks of ${name}` : 'Unassigned tasks', person),
      };
    });

  return (
    <ExplainedCard
      title="Staff"
      explanation="Most overdue first. On time is tasks done by their due time, out of those due so far in the period. Tap a person for their unfinished work."
    >
      <Table headings={['Name', 'Done today', 'Overdue', 'On time']} rows={rows} />
      {people.length === 0 && <Hint>Invite people from the Staff tab to see their work here.</Hint>}
      {people.length > SHOWN_AT_FIRST && (
        <Button
          kind="link"
          label={showsAll ? 'Show fewer' : `Show all ${people.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </ExplainedCard>
  );
}
