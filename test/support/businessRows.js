/** Returns the business's rows in every table that has a business_id, and its own row, by table name. */
export async function readBusinessRows(db, businessId) {
  const tables = await db('information_schema.columns')
    .where({tableSchema: 'public', columnName: 'business_id'})
    .select('tableName');
  const rowsByTable = {
    businesses: await db('businesses').where({id: businessId}),
  };
  for (const {tableName} of tables) {
    const rows = await db(tableName).where({businessId});
    rowsByTable[tableName] = rows.map(row => JSON.stringify(row)).sort();
  }
  return rowsByTable;
}
