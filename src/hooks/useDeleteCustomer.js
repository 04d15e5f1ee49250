import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useNotices } from '../context/NoticeContext';
import { useProfile } from '../context/ProfileContext';
import { deleteCustomer } from '../services/customerService';
import { useSaveCustomer } from './useCustomers';

const WHAT_GOES =
  'Their details, notes and photos are erased for good. Past orders keep their totals.';

export function useDeleteCustomer(customer) {
  const navigation = useNavigation();
  const client = useQueryClient();
  const save = useSaveCustomer();
  const { confirm, notify } = useNotices();
  const { format } = useProfile();

  async function offerArchive(refusal) {
    if (customer.archived) throw refusal;
    const offer = { title: 'Not deleted', message: refusal.message, action: 'Archive' };
    if (await confirm(offer)) await save(customer.id, { archived: true });
  }

  return async () => {
    const debt = `They have ${format.money(customer.unpaid)} in unpaid orders.`;
    const warning = {
      title: `Delete ${customer.name}?`,
      message: customer.unpaid > 0 ? `${debt} ${WHAT_GOES}` : WHAT_GOES,
      action: 'Delete',
      kind: 'danger',
    };
    if (!(await confirm(warning))) return;

    try {
      await deleteCustomer(customer.id);
    } catch (error) {
      if (error.code === 'PT422') return offerArchive(error);
      // Not found means that an earlier try got through.
      if (error.code !== 'PT404') throw error;
    }
    const mentionsThem = ({ state }) => JSON.stringify(state.data ?? null).includes(customer.id);
    client.removeQueries({ predicate: mentionsThem });
    navigation.goBack();
    notify('Customer deleted');
  };
}
