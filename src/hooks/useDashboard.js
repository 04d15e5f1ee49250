import { keepPreviousData } from '@tanstack/react-query';
import { useProfile } from '../context/ProfileContext';
import { getDashboard } from '../services/dashboardService';
import { PERIODS } from '../utils/labels';
import { MINUTE } from '../utils/time';
import { useLiveUpdates } from './useLiveUpdates';
import { useScreenQuery } from './useScreenQuery';
import { usePreferences } from './useStoredValue';

export function useDashboard() {
  const { branchName } = useProfile();
  const [choices, choose] = usePreferences('dashboard');
  const period = PERIODS[choices?.period] ? choices.period : '7d';
  // The remembered branch may no longer be one of the user's.
  const branchId = branchName(choices?.branchId) ? choices.branchId : null;

  useLiveUpdates({ branchId });
  const query = useScreenQuery({
    queryKey: ['dashboard', ...(choices ? [period, branchId] : [])],
    queryFn: () => getDashboard(period, branchId),
    enabled: choices !== undefined,
    placeholderData: keepPreviousData,
    // Orders turn overdue with no event to announce it.
    refetchInterval: MINUTE,
  });
  return { query, period, branchId, choose };
}
