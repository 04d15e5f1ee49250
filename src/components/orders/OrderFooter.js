import { useState } from 'react';
import { useProfile } from '../../context/ProfileContext';
import { useEnqueue } from '../../hooks/useEnqueue';
import { useOrderSteps } from '../../hooks/useOrderSteps';
import { moveChange } from '../../utils/changes';
import { LIMITS } from '../../utils/fields';
import { moveLabel } from '../../utils/labels';
import Button from '../Button';
import Footer from '../Footer';
import TextModal from '../forms/TextModal';
import { Row } from '../Layout';
import StepButton from '../StepButton';

export default function OrderFooter({ order }) {
  const { format } = useProfile();
  const { enqueue } = useEnqueue();
  const { moveOn } = useOrderSteps(order);
  const [isCancelling, setCancelling] = useState(false);
  const { next, cancel } = order.moves[order.status] ?? {};
  if (!next) return null;

  const refund = order.paid
    ? ` Its payment of ${format.money(order.total)} is recorded as refunded.`
    : '';
  return (
    <Footer>
      <Row>
        {cancel && <Button label="Cancel" kind="danger" onPress={() => setCancelling(true)} />}
        <StepButton label={moveLabel(next)} kind="primary" fill onPress={() => moveOn(next)} />
      </Row>
      <TextModal
        isOpen={isCancelling}
        title={`Cancel ${order.number}?`}
        message={`A cancelled order cannot be reopened.${refund}`}
        label="Reason"
        limit={LIMITS.reason}
        action="Cancel order"
        kind="danger"
        onSave={(reason) => enqueue(moveChange(order, 'cancelled', reason))}
        onClose={() => setCancelling(false)}
      />
    </Footer>
  );
}
