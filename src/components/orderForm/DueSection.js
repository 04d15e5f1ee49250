import { useWatch } from 'react-hook-form';
import { useProfile } from '../../context/ProfileContext';
import { useNow } from '../../hooks/useNow';
import { dueChoices } from '../../utils/orderDraft';
import Card from '../Card';
import Chip from '../Chip';
import DateTimeField from '../forms/DateTimeField';
import { Row } from '../Layout';

export default function DueSection({ form }) {
  const { calendar } = useProfile();
  const now = useNow();
  const dueAt = useWatch({ control: form.control, name: 'due_at' });

  return (
    <Card title="Due">
      <Row wrap role="radiogroup" aria-label="Day">
        {dueChoices(dueAt, calendar, now).map(({ label, time, isOn }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isOn={isOn}
            onPress={() => form.change('due_at', time)}
          />
        ))}
      </Row>
      <DateTimeField form={form} name="due_at" label="Due time" />
    </Card>
  );
}
