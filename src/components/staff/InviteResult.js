import { useNotices } from '../../context/NoticeContext';
import { copyText } from '../../services/otherApps';
import ActionButton from '../ActionButton';
import AppText, { Hint } from '../AppText';
import Card from '../Card';
import Fact from '../Fact';
import { Column } from '../Layout';

export default function InviteResult({ invite: { user, temporary_password, mail_sent } }) {
  const { notify } = useNotices();
  const copy = async () =>
    notify((await copyText(temporary_password)) ? 'Copied' : 'Could not copy');

  return (
    <Card title={`${user.name} is invited`}>
      <Fact icon="envelope-o" color={mail_sent ? 'success' : 'warning'}>
        {mail_sent
          ? `A code to set their password was mailed to ${user.email}.`
          : `The mail to ${user.email} did not go. Give them the password below.`}
      </Fact>
      <Column role="group" aria-label="Temporary password">
        <Hint>Temporary password</Hint>
        <AppText variant="title" selectable>
          {temporary_password}
        </AppText>
      </Column>
      <Hint>It is shown only this once. They choose their own when they first sign in.</Hint>
      <ActionButton label="Copy password" icon="clone" onPress={copy} />
    </Card>
  );
}
