import { inviteUser, listUsers, updateUser } from '../services/staffService';
import { useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

export const useUsers = () => useScreenQuery({ queryKey: ['users'], queryFn: listUsers });
export const useInviteUser = () => useWrite(inviteUser, 'users');
export const useUpdateUser = () => useWrite(updateUser, 'users');
