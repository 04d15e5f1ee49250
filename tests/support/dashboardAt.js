import { project } from './stack';

/** The dashboard as this user would have seen it at `now`, which the API gives no way to set. */
export async function dashboardAt(user, now, { period = '7d', branchId = null } = {}) {
  const db = await project.db.connect();
  try {
    await db.query('begin');
    await db.query(
      `select set_config('request.jwt.claim.sub', $1, true),
         set_config('request.jwt.claims', json_build_object('sub', $1::text)::text, true)`,
      [user.auth_subject],
    );
    const values = [period, branchId, new Date(now)];
    return (await db.query('select private.dashboard_at($1, $2, $3)', values)).rows[0].dashboard_at;
  } finally {
    await db.query('rollback');
    db.release();
  }
}
