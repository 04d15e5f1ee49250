import { createAccount, temporaryPassword } from '../supabase/functions/_shared/accounts.mjs';
import { isSafeAddress } from '../supabase/functions/_shared/transport.mjs';
import { readBusinessOptions, USAGE } from './businessOptions.mjs';
import { createNodeClient } from './nodeClient.mjs';

function connect({ SUPABASE_URL, SUPABASE_SECRET_KEY }) {
  if (!SUPABASE_URL || !SUPABASE_SECRET_KEY) {
    throw new Error(`Set SUPABASE_URL and SUPABASE_SECRET_KEY for this command.\n\n${USAGE}`);
  }
  if (!isSafeAddress(SUPABASE_URL)) {
    throw new Error('SUPABASE_URL must start with https:// outside the local network.');
  }
  return createNodeClient(SUPABASE_URL, SUPABASE_SECRET_KEY);
}

async function createBusiness({ business, owner }) {
  const client = connect(process.env);
  const { data, error } = await client.from('businesses').insert(business).select('id').single();
  if (error) throw new Error(`The business was not created: ${error.message}`);

  const password = temporaryPassword();
  try {
    await createAccount(client, { ...owner, business_id: data.id }, password);
  } catch (failure) {
    await client.from('businesses').delete().eq('id', data.id);
    throw new Error(`The owner was not created, so neither was the business: ${failure.message}`);
  }

  console.log(`Created ${business.name}.`);
  console.log(`Owner: ${owner.email}`);
  console.log(`Temporary password: ${password}`);
}

try {
  if (process.argv.includes('--help')) console.log(USAGE);
  else await createBusiness(readBusinessOptions(process.argv.slice(2)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
