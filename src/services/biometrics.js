import * as LocalAuthentication from 'expo-local-authentication';

export async function hasBiometrics() {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** The system itself falls back to the device passcode after failed tries. */
export async function confirmIdentity() {
  const options = { promptMessage: 'Unlock Hamperline', disableDeviceFallback: false };
  return (await LocalAuthentication.authenticateAsync(options)).success;
}
