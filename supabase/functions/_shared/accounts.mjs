import { refusal } from './refusal.mjs';

// No 0, O, 1, l or I, because the password may be read out or copied by eye.
const PASSWORD_GROUPS = ['ABCDEFGHJKLMNPQRSTUVWXYZ', 'abcdefghijkmnpqrstuvwxyz', '23456789'];
const EMAIL_IN_USE = ['email_exists', 'user_already_exists'];

/** Holds every class of character that a project's password rules can ask for. */
export function temporaryPassword() {
  const pickFive = (alphabet) =>
    Array.from(crypto.getRandomValues(new Uint32Array(5)), (n) => alphabet[n % alphabet.length]);
  return PASSWORD_GROUPS.map((alphabet) => pickFive(alphabet).join('')).join('-');
}

/** Creates the sign-in and its users row, or neither. */
export async function createAccount(serviceClient, user, password) {
  const { admin } = serviceClient.auth;
  const created = await admin.createUser({ email: user.email, password, email_confirm: true });
  if (EMAIL_IN_USE.includes(created.error?.code)) {
    throw refusal(422, 'This email is already in use.', 'email');
  }
  if (created.error?.status === 400) {
    throw refusal(422, 'Enter an email like name@example.com.', 'email');
  }
  if (created.error) throw created.error;

  const row = { must_change_password: true, ...user, auth_subject: created.data.user.id };
  const { data, error } = await serviceClient.from('users').insert(row).select().single();
  if (error) {
    await admin.deleteUser(row.auth_subject);
    throw new Error(error.message);
  }
  return data;
}
