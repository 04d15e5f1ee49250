import Button from '../components/Button';
import EntryPage from '../components/EntryPage';
import QueryState from '../components/QueryState';
import { signOut } from '../services/authService';

export default function OpeningScreen({ query }) {
  return (
    <EntryPage lead="Opening your business">
      <QueryState query={query} />
      {query.error && <Button label="Sign out" kind="link" onPress={signOut} />}
    </EntryPage>
  );
}
