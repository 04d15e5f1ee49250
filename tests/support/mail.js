import { readFile } from 'node:fs/promises';
import { supabase } from '../../dev/local/supabaseCli.mjs';
import { eventually } from './outcomes';
import { stack } from './stack';

async function codeInMailpit(email) {
  const response = await fetch(`${stack.MAILPIT_URL}/view/latest.txt?query=to:${email}`);
  return (await response.text()).match(/\b\d{6}\b/)[0];
}

async function codeInLog(email) {
  const [, logFile] = (await supabase(['status'])).match(/^Log.*: (.+)$/m);
  const log = await readFile(logFile, 'utf8');
  return log.slice(log.lastIndexOf(email)).match(/with this code:\s*(\d+)/)[1];
}

/** The code in the last mail to this address. Only a stack under Docker has a mail server. */
export const mailedCode = (email) =>
  eventually(() => (stack.MAILPIT_URL ? codeInMailpit(email) : codeInLog(email)));
