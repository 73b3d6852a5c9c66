/** Makes each later query of records reject. */
export const failRecordQueries = (page) =>
  page.evaluate(() => {
    window.fennletServices.database.listRecords = () => Promise.reject(new Error('query failed'));
  });

/** Deletes the record with `id` without the UI, as sync does. */
export const deleteRecord = (page, collection, id) =>
  page.evaluate(
    async ([name, recordId]) => {
      const { database } = window.fennletServices;
      const records = await database.listRecords(name);
      await database.deleteRecords(name, [records.find((record) => record.id === recordId)]);
    },
    [collection, id],
  );
