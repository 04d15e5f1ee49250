import { useWatch } from 'react-hook-form';
import { useProfile } from '../../context/ProfileContext';
import { DASH } from '../../utils/format';
import { priceDraft } from '../../utils/orderInput';
import { Caption } from '../AppText';
import Button from '../Button';
import FitText from '../FitText';
import Footer from '../Footer';
import FormProblem from '../forms/FormProblem';
import { Column, Row } from '../Layout';

export default function SaveBar({ form, onReload }) {
  const { business, format } = useProfile();
  const [items, discount] = useWatch({ control: form.control, name: ['items', 'discount'] });
  const { total } = priceDraft({ items, discount }, business);
  // The form is long, so the field at fault may be out of view.
  const pointer =
    Object.keys(form.errors).length > 0 && 'Not saved yet. Check what is marked in red.';

  return (
    <Footer>
      <FormProblem message={form.problem?.message ?? pointer} />
      {form.problem?.type === 'PT409' && (
        <Button label="Drop my changes and reload" onPress={onReload} />
      )}
      <Row>
        <Column fill gap="none" role="status" aria-label="Total">
          <Caption>Total</Caption>
          <FitText>{total === null ? DASH : format.money(total)}</FitText>
        </Column>
        <Column fill>
          <Button
            label="Save order"
            kind="primary"
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </Column>
      </Row>
    </Footer>
  );
}
