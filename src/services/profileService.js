import { callDatabase } from './api';

// Coarse, so that the time a call takes does not make every profile look new.
const OFFSET_STEP_MS = 10_000;

export async function getProfile() {
  const { now, ...profile } = await callDatabase('get_profile');
  const steps = Math.trunc((Date.parse(now) - Date.now()) / OFFSET_STEP_MS);
  return { ...profile, clockOffset: steps * OFFSET_STEP_MS || 0 };
}

export const updateProfile = (changes) => callDatabase('update_profile', { p_user: changes });
