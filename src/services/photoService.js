import { callServer } from './api';
import { supabase } from './supabase';
import { UPLOAD_LIMIT_MS } from './timeLimit';

export const SIGNED_URL_SECONDS = 3600;

const bucket = () => supabase.storage.from('photos');
const withStatus = ({ data, error }) => ({ data, error, status: error?.status });

export function uploadPhoto(fileRef, bytes) {
  return callServer(async () => {
    const reply = await bucket().upload(fileRef, bytes, { contentType: 'image/jpeg' });
    // Each photo has its own path, so "already there" means that an earlier try got through.
    return reply.error?.statusCode === '409' ? {} : withStatus(reply);
  }, UPLOAD_LIMIT_MS);
}

export async function signPhoto(fileRef) {
  const sign = () => bucket().createSignedUrl(fileRef, SIGNED_URL_SECONDS).then(withStatus);
  return (await callServer(sign)).signedUrl;
}
