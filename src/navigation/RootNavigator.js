import { StyleSheet, View } from 'react-native';
import { useSession } from '../context/SessionContext';
import EntryNavigator from './EntryNavigator';
import SignedInNavigator from './SignedInNavigator';

/**
 * While a session is expired its screens stay mounted but hidden, so the same user finds every
 * form as they left it. For a different user the key changes, which throws them all away.
 */
export default function RootNavigator() {
  const { status, account } = useSession();
  if (status === 'starting') return null;
  const isActive = status === 'active';

  return (
    <>
      {(isActive || status === 'expired') && (
        <View style={isActive ? styles.shown : styles.hidden}>
          <SignedInNavigator key={account.id} />
        </View>
      )}
      {!isActive && <EntryNavigator />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
