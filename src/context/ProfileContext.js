// The signed-in user and their business, with its ways of writing money and time.
import { createContext, useContext, useMemo } from 'react';
import { createFormat } from '../utils/format';
import { createCalendar } from '../utils/time';

const ProfileContext = createContext(null);

export function ProfileProvider({ profile, children }) {
  const value = useMemo(
    () => ({
      ...profile,
      isOwner: profile.user.role === 'owner',
      manages: profile.user.role !== 'staff',
      activeBranches: profile.branches.filter((branch) => branch.active),
      activeServices: profile.services.filter((service) => service.active),
      branchName: (id) => profile.branches.find((branch) => branch.id === id)?.name,
      format: createFormat(profile.business),
      calendar: createCalendar(profile.business.timezone),
      serverNow: () => Date.now() + profile.clockOffset,
    }),
    [profile],
  );
  return <ProfileContext value={value}>{children}</ProfileContext>;
}

export const useProfile = () => useContext(ProfileContext);
