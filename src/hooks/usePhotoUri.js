import { keepPreviousData } from '@tanstack/react-query';
import { keptPhotoUri } from '../services/photoFiles';
import { SIGNED_URL_SECONDS, signPhoto } from '../services/photoService';
import { FLEETING } from '../services/queryCache';
import { useScreenQuery } from './useScreenQuery';

const RENEW_MS = (SIGNED_URL_SECONDS * 1000) / 2;

export function usePhotoUri({ id, file_ref, isPending = false }) {
  return useScreenQuery({
    ...FLEETING,
    queryKey: ['photo', file_ref, isPending],
    queryFn: () => (isPending ? keptPhotoUri(id) : signPhoto(file_ref)),
    placeholderData: keepPreviousData,
    staleTime: RENEW_MS,
    refetchInterval: RENEW_MS,
  }).data;
}
