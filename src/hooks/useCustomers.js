import { useProfile } from '../context/ProfileContext';
import { getCustomer, listCustomers, saveCustomer } from '../services/customerService';
import { readPhone } from '../utils/phone';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

export const useCustomerList = (filter, options) =>
  usePagedQuery('customers', listCustomers, filter, options);

export const useCustomer = (id) =>
  useScreenQuery({
    queryKey: ['customer', id],
    queryFn: () => getCustomer(id),
    enabled: Boolean(id),
  });

export const useSaveCustomer = () => useWrite(saveCustomer, 'customer');

export function useCustomersWithPhone(typed) {
  const { value: phone = null } = readPhone(typed, useProfile().business.country);
  const { data = [] } = useCustomerList({ search: phone }, { enabled: Boolean(phone) });
  return data.filter((customer) => customer.phone === phone);
}
