/** An init script. The app's worker alone can open the database, so the rows are asked of it. */
export function tapDatabase() {
  const CONTENT = /^(app_meta|content_|inline_maths|outline|search_)/;
  const waiting = new Map();
  const post = Worker.prototype.postMessage;
  let worker, nativeDatabaseId;
  let ownId = 0;

  Worker.prototype.postMessage = function (message) {
    if (!worker) this.addEventListener('message', ({ data }) => waiting.get(data.id)?.(data));
    worker = this;
    nativeDatabaseId = message.data.nativeDatabaseId ?? nativeDatabaseId;
    const answer = new Promise((resolve) => waiting.set(message.id, resolve));
    post.call(this, message);
    return answer.finally(() => waiting.delete(message.id));
  };

  const ask = (type, data) =>
    worker.postMessage({ type, id: --ownId, data: { nativeDatabaseId, nativeStatementId: -1, ...data } });

  async function select(source) {
    await ask('prepare', { source });
    const { result, error } = await ask('getAll');
    await ask('finalize');
    if (error) throw new Error(error);
    return result;
  }

  /** Ends when the app has asked nothing more in the time of a round trip. */
  async function databaseIdle() {
    do await ask('isInTransaction');
    while (waiting.size > 0);
  }

  async function storedRows() {
    await databaseIdle();
    const rows = {};
    for (const [table] of await select("SELECT name FROM sqlite_master WHERE type = 'table'"))
      if (!CONTENT.test(table)) rows[table] = await select(`SELECT * FROM ${table}`);
    return rows;
  }

  const isImported = async () => {
    await databaseIdle();
    return (await select('SELECT contentVersion FROM app_meta')).length > 0;
  };
  Object.assign(window, { databaseIdle, storedRows, isImported });
}

/** The pupil's rows in every table, once the writes under way are through. It needs `tapDatabase`. */
export const storedRows = (page) => page.evaluate('storedRows()');
export const databaseIdle = (page) => page.evaluate('databaseIdle()');
export const isImported = (page) => page.evaluate('isImported()');
