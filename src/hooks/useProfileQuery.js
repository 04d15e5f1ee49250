import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { lastDenial } from '../services/api';
import { DEACTIVATED } from '../services/authErrors';
import { signOut } from '../services/authService';
import { getProfile } from '../services/profileService';
import { MINUTE } from '../utils/time';

const UNTIL_FIRST_READ_MS = 5000;

function reasonToLeave(profile) {
  if (!profile) return null;
  if (!profile.user) return 'This account belongs to no business. Ask the owner to invite you.';
  return profile.user.active ? null : DEACTIVATED;
}

/** Keeps the profile fresh, and signs out a user who has lost their access. */
export function useProfileQuery() {
  const { data, error, refetch } = useQuery({
    queryKey: ['profile'],
    queryFn: getProfile,
    enabled: useSession().status === 'active',
    refetchInterval: ({ state }) => (state.data ? MINUTE : UNTIL_FIRST_READ_MS),
  });
  const reason = reasonToLeave(data);

  useEffect(() => lastDenial.subscribe(() => refetch({ cancelRefetch: false })), [refetch]);
  useEffect(() => {
    if (reason) signOut(reason);
  }, [reason]);

  return { data: reason ? undefined : data, error, refetch };
}
