import { callDatabase } from './api';

export const saveBranch = (id, branch) =>
  callDatabase('save_branch', { p_branch_id: id, p_branch: branch });

export const saveService = (id, service) =>
  callDatabase('save_service', { p_service_id: id, p_service: service });

export const setTaskPhotoRule = (isRequired) =>
  callDatabase('set_task_photo_rule', { p_required: isRequired });
