import { callDatabase, callFunction } from './api';

export const listMyTasks = async () => (await callDatabase('list_my_tasks')).rows;

export const assignTask = (changeId, task) =>
  callFunction('assign-task', { change_id: changeId, ...task });
