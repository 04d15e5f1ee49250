import { isReachable } from '../services/connection';
import { useStore } from './useStore';

export const useOnline = () => useStore(isReachable);
