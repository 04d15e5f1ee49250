import { useProfile } from '../../context/ProfileContext';
import AppText, { Hint } from '../AppText';
import { Row } from '../Layout';
import { RuledRow } from '../LinkRow';

export default function CustomerOption({ customer, onPick }) {
  const { format } = useProfile();
  return (
    <RuledRow onPress={() => onPick(customer)}>
      <Row>
        <AppText fill>{customer.name}</AppText>
        <Hint>{format.phone(customer.phone)}</Hint>
      </Row>
    </RuledRow>
  );
}
