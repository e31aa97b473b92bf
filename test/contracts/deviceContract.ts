// Jest runs these cases on the fakes and Playwright on the preview's stand-ins, so a case returns what it observes
// instead of calling an assertion library. Each receives a fresh install whose data directory exists.

async function getFailure(promise) {
  return promise.then(
    () => 'no failure',
    (error) => error.code ?? error.message,
  );
}

async function writeText(fileStorage, name, text) {
  const path = `${fileStorage.dataDirectory}/${name}`;
  await fileStorage.appendBase64(path, btoa(text));
  return path;
}

async function readText(fileStorage, path) {
  return atob(await fileStorage.readBase64(path, 0, 1024));
}

async function openWithTable(services) {
  const connection = await services.openSqlConnection();
  await connection.execute('CREATE TABLE notes (text TEXT)', []);
  return connection;
}

const FILE_STORAGE_CASES = [
  {
    name: 'appends to a file and reads a range that passes its end',
    expected: 'cdef',
    async run({ fileStorage }) {
      await writeText(fileStorage, 'a', 'abc');
      return atob(await fileStorage.readBase64(await writeText(fileStorage, 'a', 'def'), 2, 100));
    },
  },
  {
    name: 'lists the direct children of a directory',
    expected: ['a false 3', 'b true 0'],
    async run({ fileStorage }) {
      await writeText(fileStorage, 'a', 'abc');
      await fileStorage.createDirectory(`${fileStorage.dataDirectory}/b/c`);
      const entries = await fileStorage.listDirectory(fileStorage.dataDirectory);
      return entries.map((entry) => `${entry.name} ${entry.isDirectory} ${entry.sizeBytes}`).sort();
    },
  },
  {
    name: 'moves a file',
    expected: { sourceExists: false, text: 'abc' },
    async run({ fileStorage }) {
      const sourcePath = await writeText(fileStorage, 'a', 'abc');
      const targetPath = `${fileStorage.cacheDirectory}/b`;
      await fileStorage.moveFile(sourcePath, targetPath);
      return { sourceExists: await fileStorage.exists(sourcePath), text: await readText(fileStorage, targetPath) };
    },
  },
  ...['copyFile', 'moveFile'].map((method) => ({
    name: `${method} does not overwrite`,
    failure: 'EEXIST',
    run: async ({ fileStorage }) =>
      getFailure(
        fileStorage[method](await writeText(fileStorage, 'a', 'new'), await writeText(fileStorage, 'b', 'old')),
      ),
  })),
  {
    name: 'rejects a write into a missing directory',
    failure: 'ENOENT',
    run: ({ fileStorage }) => getFailure(writeText(fileStorage, 'missing/a', 'abc')),
  },
  {
    name: 'rejects a path that Android would parse as a URI fragment',
    failure: 'EINVAL',
    run: ({ fileStorage }) => getFailure(writeText(fileStorage, 'a#1', 'abc')),
  },
  {
    name: 'removes a directory tree',
    expected: false,
    async run({ fileStorage }) {
      const path = await writeText(fileStorage, 'a', 'abc');
      await fileStorage.remove(fileStorage.dataDirectory);
      return fileStorage.exists(path);
    },
  },
  {
    name: 'accepts the removal of a missing path',
    expected: 'no failure',
    run: ({ fileStorage }) => getFailure(fileStorage.remove(`${fileStorage.dataDirectory}/missing/a`)),
  },
  {
    name: 'hashes a file with SHA-256',
    expected: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    run: async ({ fileStorage }) => fileStorage.hashFile(await writeText(fileStorage, 'a', 'abc')),
  },
  {
    name: 'leaves a partial copy when the disk is full',
    expected: { failure: 'DiskFull', text: 'ab' },
    async run({ fileStorage }) {
      const sourcePath = await writeText(fileStorage, 'a', 'abcdef');
      const targetPath = `${fileStorage.dataDirectory}/b`;
      fileStorage.setFreeBytes(2);
      const failure = await getFailure(fileStorage.copyFile(sourcePath, targetPath));
      return { failure, text: await readText(fileStorage, targetPath) };
    },
  },
];

const SQL_CASES = [
  ...[
    { name: 'two statements', sql: 'SELECT 1; SELECT 2', parameters: [], failure: 'More than one statement' },
    { name: 'a missing parameter', sql: "SELECT ?, ?, '?'", parameters: [1], failure: 'Expected 2 parameters' },
    { name: 'a boolean parameter', sql: 'SELECT ?', parameters: [true], failure: 'type=boolean' },
    { name: 'an undefined parameter', sql: 'SELECT ?', parameters: [undefined], failure: 'type=undefined' },
  ].map(({ name, sql, parameters, failure }) => ({
    name: `rejects ${name} in an SQL call`,
    failure,
    run: async (services) => getFailure((await services.openSqlConnection()).execute(sql, parameters)),
  })),
  {
    name: 'opens a connection with foreign keys off',
    expected: [{ foreign_keys: 0 }],
    run: async (services) => (await (await services.openSqlConnection()).execute('PRAGMA foreign_keys', [])).rows,
  },
  {
    name: 'keeps foreign keys on after a commit',
    expected: [{ foreign_keys: 1 }],
    async run(services) {
      const connection = await openWithTable(services);
      await connection.execute('PRAGMA foreign_keys = ON', []);
      await connection.execute("INSERT INTO notes VALUES ('a')", []);
      return (await connection.execute('PRAGMA foreign_keys', [])).rows;
    },
  },
  {
    name: 'shows a new connection only the committed rows',
    expected: [{ text: 'committed' }],
    async run(services) {
      const connection = await openWithTable(services);
      await connection.execute("INSERT INTO notes VALUES ('committed')", []);
      await connection.execute('BEGIN IMMEDIATE', []);
      await connection.execute("INSERT INTO notes VALUES ('uncommitted')", []);
      return (await (await services.openSqlConnection()).execute('SELECT text FROM notes', [])).rows;
    },
  },
];

const MEDIA_CASES = [
  {
    name: 'extracts a file that it archived',
    expected: 'abc',
    async run({ fileStorage, zipArchiver }) {
      const { cacheDirectory, dataDirectory } = fileStorage;
      await fileStorage.createDirectory(`${dataDirectory}/files`);
      await writeText(fileStorage, 'files/a', 'abc');
      await zipArchiver.createArchive(dataDirectory, `${cacheDirectory}/a.zip`);
      await zipArchiver.extractArchive(`${cacheDirectory}/a.zip`, `${cacheDirectory}/output`);
      return readText(fileStorage, `${cacheDirectory}/output/files/a`);
    },
  },
  {
    name: 'shares from the cache directory only',
    failure: 'outside cacheDirectory',
    run: async ({ fileStorage, shareSheet }) =>
      getFailure(shareSheet.shareFiles([{ path: await writeText(fileStorage, 'a', 'abc'), mime: 'text/plain' }])),
  },
  {
    name: 'prints a PDF file',
    expected: '%PDF-',
    async run({ fileStorage, htmlPrinter }) {
      const path = await htmlPrinter.printToFile({ html: '<p>Text</p>', width: 515, height: 720 });
      return atob(await fileStorage.readBase64(path, 0, 5));
    },
  },
  {
    name: 'rejects overlapping prints',
    failure: 'must not overlap',
    run({ htmlPrinter }) {
      const request = { html: '<p>Text</p>', width: 515, height: 720 };
      const [firstPrint, secondPrint] = [htmlPrinter.printToFile(request), htmlPrinter.printToFile(request)];
      return getFailure(secondPrint).finally(() => firstPrint);
    },
  },
  {
    name: 'reads a print font in WOFF2 format',
    expected: 'wOF2',
    run: async ({ fontSource }) => atob(await fontSource.readBase64('regular')).slice(0, 4),
  },
  {
    name: 'scales an image to the selected width',
    expected: [2, 2],
    async run({ fileStorage, imageConverter }) {
      const sourcePath = `${fileStorage.dataDirectory}/pixel.gif`;
      await fileStorage.appendBase64(sourcePath, 'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAICRAEAOw==');
      const conversion = { sourcePath, format: 'png', quality: 1, selectWidth: ({ width }) => width * 2 };
      const { width, height } = await imageConverter.convertImage(conversion);
      return [width, height];
    },
  },
  {
    name: 'rejects the conversion of a file that is not an image',
    failure: 'UnreadableImage',
    async run({ fileStorage, imageConverter }) {
      const sourcePath = await writeText(fileStorage, 'a.jpg', 'abc');
      return getFailure(imageConverter.convertImage({ sourcePath, format: 'jpeg', quality: 1, selectWidth: () => 1 }));
    },
  },
];

/** A case has either the `expected` result, or a `failure` that the error's code or message must contain. */
export const CONTRACT_CASES = [...FILE_STORAGE_CASES, ...SQL_CASES, ...MEDIA_CASES];

export async function runContractCase(name, services) {
  await services.fileStorage.createDirectory(services.fileStorage.dataDirectory);
  return CONTRACT_CASES.find((contractCase) => contractCase.name === name).run(services);
}
