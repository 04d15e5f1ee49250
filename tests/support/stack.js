import { openLocalProject } from '../../dev/sampleData/load.mjs';

export const stack = JSON.parse(process.env.HAMPERLINE_STACK);
export const project = openLocalProject(stack);

export const sql = async (text, ...values) => (await project.db.query(text, values)).rows;

async function businessTables() {
  const tables = await sql(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = 'business_id'`,
  );
  return tables.map((table) => table.table_name);
}

/** Every row that a business has, by table. */
export async function rowsOf({ id }) {
  const read = async (table, column) => {
    const query = `select coalesce(json_agg(t order by id), '[]') from public.${table} t`;
    const [{ coalesce: rows }] = await sql(`${query} where ${column} = $1`, id);
    return [table, rows];
  };
  const tables = (await businessTables()).map((table) => read(table, 'business_id'));
  return Object.fromEntries(await Promise.all([read('businesses', 'id'), ...tables]));
}
