/** Gives a sql.js database the interface of src/services/databases.js. */
export function wrapSqlJsDatabase(database) {
  return {
    async getRows(sql, parameters = []) {
      const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    closeDatabase: async () => database.close(),
  };
}
