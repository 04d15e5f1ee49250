import AppText from '../components/AppText';
import EntryPage from '../components/EntryPage';

export default function MissingSettingsScreen() {
  return (
    <EntryPage lead="This build has no server to talk to.">
      <AppText>
        Copy .env.example to .env, fill in these two from your Supabase project, and start again:
      </AppText>
      <AppText bold selectable>
        SUPABASE_URL{'\n'}SUPABASE_PUBLISHABLE_KEY
      </AppText>
    </EntryPage>
  );
}
