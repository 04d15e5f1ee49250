import { callFunction } from './api';

export const getDashboard = (period, branchId) =>
  callFunction('dashboard', { period, branch_id: branchId });
