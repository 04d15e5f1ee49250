import { useState } from 'react';
import { useProfile } from '../../context/ProfileContext';
import { useEnqueue } from '../../hooks/useEnqueue';
import { noteChange } from '../../utils/changes';
import { LIMITS } from '../../utils/fields';
import { joinWithDots } from '../../utils/format';
import AppText, { Caption, Hint } from '../AppText';
import Button from '../Button';
import Card from '../Card';
import TextModal from '../forms/TextModal';
import { Column } from '../Layout';

export default function NotesCard({ order, now }) {
  const { calendar } = useProfile();
  const { enqueue } = useEnqueue();
  const [isWriting, setWriting] = useState(false);

  return (
    <Card
      title="Notes"
      action={
        order.customer && <Button kind="link" label="Add note" onPress={() => setWriting(true)} />
      }
    >
      {order.later_notes.length === 0 && <Hint>No notes yet</Hint>}
      {order.later_notes.map(({ change_id, note, isPending, created_at, author_name }) => (
        <Column key={change_id}>
          <AppText selectable>{note}</AppText>
          <Caption>
            {isPending ? 'Not sent yet' : joinWithDots(calendar.when(created_at, now), author_name)}
          </Caption>
        </Column>
      ))}
      <TextModal
        isOpen={isWriting}
        title="Add a note"
        label="Note"
        limit={LIMITS.notes}
        action="Save note"
        onSave={(note) => enqueue(noteChange(order, note))}
        onClose={() => setWriting(false)}
      />
    </Card>
  );
}
