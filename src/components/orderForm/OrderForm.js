import { useOrderForm } from '../../hooks/useOrderForm';
import { Hint } from '../AppText';
import Page from '../Page';
import Screen from '../Screen';
import BranchChoice from './BranchChoice';
import CustomerSection from './CustomerSection';
import DueSection from './DueSection';
import ExtrasSection from './ExtrasSection';
import ItemsSection from './ItemsSection';
import PickupSection from './PickupSection';
import SaveBar from './SaveBar';

export default function OrderForm({ onReload, ...options }) {
  const { form, tagPhoto, setTagPhoto } = useOrderForm(options);
  const isNew = !options.order;

  return (
    <Screen
      title={isNew ? 'New order' : `Edit ${options.order.number}`}
      action={isNew && <BranchChoice form={form} />}
    >
      <Page>
        <CustomerSection form={form} canChange={isNew} />
        <PickupSection form={form} canChangeType={isNew} />
        {options.order?.paid && (
          <Hint color="slate">
            This order is paid. To change its total, undo the payment first.
          </Hint>
        )}
        <ItemsSection form={form} />
        <DueSection form={form} />
        <ExtrasSection form={form} tagPhoto={tagPhoto} onTagPhoto={setTagPhoto} />
      </Page>
      <SaveBar form={form} onReload={() => onReload(form.getValues('attempt').orderId)} />
    </Screen>
  );
}
