import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSession } from '../context/SessionContext';
import LockScreen from '../screens/LockScreen';
import ResetPasswordScreen from '../screens/ResetPasswordScreen';
import SignInScreen from '../screens/SignInScreen';

// Plain state, because the signed-in navigator stays mounted behind these while a session is expired.
export default function EntryNavigator() {
  const { status } = useSession();
  const [step, setStep] = useState({ name: status === 'locked' ? 'lock' : 'signIn' });
  const showSignIn = () => setStep({ name: 'signIn' });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (step.name === 'reset') setStep({ name: 'signIn' });
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [step]);
  useEffect(() => Keyboard.dismiss(), []);

  if (step.name === 'lock') return <LockScreen onUsePassword={showSignIn} />;
  if (step.name === 'reset')
    return <ResetPasswordScreen typedEmail={step.email} onBack={showSignIn} />;
  return <SignInScreen onForgot={(email) => setStep({ name: 'reset', email })} />;
}
