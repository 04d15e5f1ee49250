import Constants from 'expo-constants';

export const { supabaseUrl, supabaseKey } = Constants.expoConfig.extra;
export const appVersion = Constants.expoConfig.version;
export const isConfigured = Boolean(supabaseUrl && supabaseKey);
