import { callDatabase, callFunction } from './api';

export const getCustomer = (id) => callDatabase('get_customer', { p_customer_id: id });

export const listCustomers = (filter, after) =>
  callDatabase('list_customers', { p_filter: filter, p_after: after });

export const saveCustomer = (id, customer) =>
  callDatabase('save_customer', { p_customer_id: id, p_customer: customer });

export const deleteCustomer = (id) => callFunction('delete-customer', { customer_id: id });
