import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

function Crashed({ resetErrorBoundary }) {
  const navigation = useNavigation();
  const client = useQueryClient();

  function tryAgain() {
    // The screen may have tripped over saved data, so that is read afresh.
    client.removeQueries({ type: 'inactive' });
    resetErrorBoundary();
  }
  return (
    <Screen title="Hamperline">
      <EmptyState
        icon="wrench"
        title="This screen ran into a problem"
        message="Your saved work and waiting changes are safe."
      >
        <Button label="Try again" kind="primary" onPress={tryAgain} />
        {navigation.canGoBack() && (
          <Button label="Go back" kind="link" onPress={navigation.goBack} />
        )}
      </EmptyState>
    </Screen>
  );
}

export default function CrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
