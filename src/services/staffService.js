import { callDatabase, callFunction } from './api';

export const listUsers = async () => (await callDatabase('list_users')).rows;
export const inviteUser = (user) => callFunction('invite-user', user);
export const updateUser = (id, changes) => callFunction('update-user', { user_id: id, ...changes });
export const deleteUser = (id) => callFunction('delete-user', { user_id: id });
