import { useState } from 'react';
import Button from '../components/Button';
import FormScreen from '../components/forms/FormScreen';
import Page from '../components/Page';
import Screen from '../components/Screen';
import InviteResult from '../components/staff/InviteResult';
import UserFields, { readUserFields } from '../components/staff/UserFields';
import { useProfile } from '../context/ProfileContext';
import { useScreenForm } from '../hooks/useScreenForm';
import { useInviteUser } from '../hooks/useStaff';
import { readEmail, readFields } from '../utils/fields';

export default function InviteScreen() {
  const { activeBranches } = useProfile();
  const [invite, setInvite] = useState(null);
  const onlyBranch = activeBranches.length === 1 ? [activeBranches[0].id] : [];

  const form = useScreenForm({
    defaultValues: { name: '', email: '', role: 'staff', branch_ids: onlyBranch },
    read: (typed) => readFields({ ...readUserFields(typed), email: readEmail(typed.email) }),
    save: useInviteUser(),
    onSaved: setInvite,
  });

  if (invite) {
    return (
      <Screen title="Invited">
        <Page>
          <InviteResult invite={invite} />
          <Button label="Done" kind="primary" onPress={form.leave} />
        </Page>
      </Screen>
    );
  }
  return (
    <FormScreen title="Invite someone" form={form} submitLabel="Send invite">
      <UserFields form={form} />
    </FormScreen>
  );
}
