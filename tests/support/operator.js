import { run } from '../../dev/local/shell.mjs';
import { zoneWhereHourIs } from '../../dev/sampleData/zones.mjs';
import { stack } from './stack';

/** Runs the operator's script, and returns the new owner's login. */
export async function runCreateBusiness(name, email) {
  const options = {
    name,
    currency: 'GBP',
    timezone: zoneWhereHourIs(12),
    country: 'GB',
    'owner-name': 'Ada Reed',
    'owner-email': email,
  };
  const flags = Object.entries(options).flatMap(([option, value]) => [`--${option}`, value]);
  const env = { SUPABASE_URL: stack.API_URL, SUPABASE_SECRET_KEY: stack.SECRET_KEY };

  const output = await run(['npm', 'run', 'create-business', '--', ...flags], { env, quiet: true });
  return { email, password: output.match(/Temporary password: (\S+)/)[1] };
}
