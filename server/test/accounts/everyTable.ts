/** All rows, by table. The database names the tables, so ones that are added later are covered too. */
export async function readEveryTable({ db }) {
  const tables = await db.read.introspection.getTables();
  const entries = tables.map(async ({ name }) => [name, await db.read.selectFrom(name).selectAll().execute()]);
  return Object.fromEntries(await Promise.all(entries));
}
