import { createAccount, temporaryPassword } from '../_shared/accounts.mjs';
import { publicClient, serviceClient } from '../_shared/database.js';
import { endpoint } from '../_shared/endpoint.js';

// Shorter than the app's own time limit, so a slow mail server cannot cost the inviter the password.
const MAIL_WAIT_MS = 4000;

function sendCodeMail(email) {
  const sending = publicClient.auth.resetPasswordForEmail(email).then(({ error }) => !error);
  globalThis.EdgeRuntime?.waitUntil(sending);
  return Promise.race([sending, new Promise((done) => setTimeout(done, MAIL_WAIT_MS, false))]);
}

export default endpoint(async ({ name, email, role, branch_ids }, callAsUser) => {
  const row = await callAsUser('prepare_invite', { p_user: { name, email, role, branch_ids } });
  const password = temporaryPassword();
  const user = await createAccount(serviceClient, row, password);
  return { user, temporary_password: password, mail_sent: await sendCodeMail(user.email) };
});
