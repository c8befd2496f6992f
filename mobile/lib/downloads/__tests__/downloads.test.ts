import { File, Paths } from 'expo-file-system';
import { describeMap, newPhone, packFiles, packTexts, restart, routeOn, server } from './phone';

let app;
const stored = () => app.useStoredRoutes.getState().byId.lake;
const transfer = () => app.useTransfers.getState().lake;
const storedTitle = async () => (await app.readStoredDetail('lake'))?.title;
const download = (confirm = async () => true, seenMd5) => app.downloadRoute(server.route, confirm, seenMd5);
const { signal } = new AbortController();

/** Sends four bytes, then nothing. Resolves once they are on the phone. */
const hangMidway = () =>
  new Promise((reached) => {
    server.send = (file, options) => {
      file.write('seco');
      options.onProgress({ bytesWritten: 4 });
      reached();
      return new Promise((_, reject) =>
        options.signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
    };
  });

beforeEach(() => {
  jest.useFakeTimers();
  app = newPhone();
});
afterEach(() => jest.restoreAllMocks());

test('a download outlives a restart, and deleting it frees its files', async () => {
  expect(await Promise.all([download(), download()])).toEqual(['saved', 'saved']);
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
  app = restart();
  await app.loadStoredRoutes();
  expect(await app.readStoredDetail('lake')).toEqual(routeOn(1));
  expect(new File(Paths.document, app.packOf(stored()).path).textSync()).toBe('first map');

  await app.deleteDownload('lake');
  await app.dropUnwanted([]);
  await jest.runAllTimersAsync();
  expect([packTexts(), stored(), await storedTitle()]).toEqual([[], undefined, undefined]);
});

test('nothing is fetched with less than twice the size free, over the cap, or when the size is refused', async () => {
  const free = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(17);
  await download();
  expect(transfer().error.detail).toEqual({ reason: 'no_space', neededBytes: 18, freeBytes: 17 });

  free.mockReturnValue(1e9);
  server.info = () => ({ ...describeMap(''), sizeBytes: 10_000_000 });
  expect(await download(async () => false)).toBe('cancelled');
  server.info = () => ({ ...describeMap(''), sizeBytes: 60_000_001 });
  await download();
  expect(transfer().error.detail).toEqual({ reason: 'over_cap' });
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
  expect(stored()).toBeUndefined();
});

test('a pack that is still being cut is waited for, and a region with no map gives the trace alone', async () => {
  const answers = [{ state: 'cutting' }, { state: 'cutting' }, { state: 'no_map' }];
  server.info = () => answers.shift();
  expect(await download()).toBe('saved');
  expect([stored().download.map, await storedTitle()]).toEqual(['no_map', 'Lake, day 1']);
});

test('a map that leaves out part of the route is confirmed first, unless that was already shown', async () => {
  server.info = () => ({ ...describeMap(server.map), coverage: 0.4 });
  expect(await download(async () => false)).toBe('cancelled');
  expect(await download(async () => false, server.info().md5)).toBe('saved');
  expect(app.mapStateOf(stored())).toBe('partial');
});

describe('a failed download', () => {
  test.each([
    [null, null, true],
    [503, { code: 'unavailable' }, true],
    [410, { code: 'withdrawn' }, false],
  ])('after an answer of %s %j is retried: %s', async (status, problem, isRetried) => {
    server.refusal = { status, problem };
    expect(await download()).toBe('failed');
    server.refusal = null;
    await app.retryFailedDownloads();
    expect([packTexts().length, transfer()?.phase]).toEqual(isRetried ? [1, undefined] : [0, 'failed']);
  });

  test('is given up after five interruptions, with one question for them all', async () => {
    server.info = () => ({ ...describeMap(server.map), sizeBytes: 20_000_000 });
    server.send = () => Promise.reject(new Error('Connection lost'));
    const confirm = jest.fn(async () => true);
    await download(confirm);
    for (let i = 0; i < 8; i++) await app.retryFailedDownloads();
    expect([File.downloadFileAsync.mock.calls.length, confirm.mock.calls.length]).toEqual([5, 1]);
    expect(app.willRetry(transfer())).toBe(false);
  });

  test('fetches no large map that the user has not seen', async () => {
    server.refusal = { status: null, problem: null };
    await download();
    Object.assign(server, { refusal: null, info: () => ({ ...describeMap(''), sizeBytes: 20_000_000 }) });
    await app.retryFailedDownloads();
    expect(transfer().error.detail).toEqual({ reason: 'unconfirmed' });
    expect(File.downloadFileAsync).not.toHaveBeenCalled();
  });
});

describe('with a good copy on the phone and a newer route on the server', () => {
  beforeEach(async () => {
    await download();
    Object.assign(server, { route: routeOn(2), map: 'second map' });
  });

  async function expectFirstCopy() {
    await jest.runAllTimersAsync();
    expect(packTexts()).toEqual(['first map']);
    expect(stored().download.routeVersion).toBe(routeOn(1).updatedAt);
    expect(await storedTitle()).toBe('Lake, day 1');
  }

  test('an update replaces it, under a new file name', async () => {
    const oldPath = app.packOf(stored()).path;
    await download();
    await jest.runAllTimersAsync();
    expect([packTexts(), await storedTitle()]).toEqual([['second map'], 'Lake, day 2']);
    expect(app.packOf(stored()).path).not.toBe(oldPath);
  });

  test.each([
    ['is unchanged', () => describeMap('first map')],
    ['has gone from the region', () => ({ state: 'no_map' })],
  ])('a map that %s is kept', async (_, info) => {
    server.info = info;
    await download();
    await jest.runAllTimersAsync();
    expect([packTexts(), await storedTitle()]).toEqual([['first map'], 'Lake, day 2']);
    expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['short', 'second'],
    ['altered', 'second mop'],
  ])('a file that arrives %s leaves it alone', async (_, text) => {
    server.send = async (file) => file.write(text);
    expect(await download()).toBe('failed');
    expect(transfer().error.detail.reason).toBe('damaged');
    await expectFirstCopy();
  });

  test('a connection that falls silent is given up', async () => {
    const midway = hangMidway();
    const outcome = download();
    await midway;
    expect(transfer()).toMatchObject({ phase: 'fetching', receivedBytes: 4, sizeBytes: 10 });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await outcome).toBe('failed');
    await expectFirstCopy();
  });

  test('cancelling leaves it alone', async () => {
    const midway = hangMidway();
    const outcome = download();
    await midway;
    app.cancelDownload('lake');
    expect([await outcome, transfer()]).toEqual(['cancelled', undefined]);
    await expectFirstCopy();
  });

  test('deleting it as the last byte arrives does not bring it back', async () => {
    server.send = async (file) => {
      file.write(server.map);
      await app.deleteDownload('lake');
    };
    expect(await download()).toBe('cancelled');
    await jest.runAllTimersAsync();
    expect([packTexts(), stored().download]).toEqual([[], null]);
  });

  test('a database that cannot be written leaves it alone', async () => {
    globalThis.phoneDatabases['sentier.db'].pragma('query_only = on');
    expect(await download()).toBe('failed');
    await expectFirstCopy();
  });

  test('what a killed download left is swept at the next start', async () => {
    const midway = hangMidway();
    void download();
    await midway;
    jest.clearAllTimers();
    expect(packTexts()).toHaveLength(2);
    app = restart();
    await app.loadStoredRoutes();
    await expectFirstCopy();
  });

  test('a pack truncated on disk is never handed to the map, and the trace stays', async () => {
    packFiles()[0].write('first');
    app = restart();
    await app.loadStoredRoutes();
    expect([stored().download.map, packTexts(), await storedTitle()]).toEqual(['lost', [], 'Lake, day 1']);
  });

  const northTo = (lat) => routeOn(2, { geometry: [routeOn(2).start, { lat, lng: 6 }] });

  test.each([
    ['the same line', routeOn(2), 'whole', 2],
    ['a line that the old map covers', northTo(45.02), 'outdated', 1],
    ['a line that leaves it', northTo(45.1), 'partial', 1],
    [
      'a line elsewhere',
      routeOn(2, {
        geometry: [
          { lat: 46, lng: 6 },
          { lat: 46.01, lng: 6 },
        ],
      }),
      'none',
      1,
    ],
  ])('Go on %s stores it, keeps the old map, and tells what that is worth', async (_, route, state, day) => {
    await app.storeTrace(route);
    await app.storeTrace(routeOn(1));
    expect([await storedTitle(), packTexts()]).toEqual(['Lake, day 2', ['first map']]);
    expect([app.mapStateOf(stored()), stored().download.routeVersion]).toEqual([
      state,
      routeOn(day).updatedAt,
    ]);
  });

  test('a pack from 0.1.0 still opens, and gets its coverage', async () => {
    await app.storeTrace(northTo(45.1));
    const { coverage, path } = app.packOf(stored());
    globalThis.phoneDatabases['sentier.db'].exec(
      `update stored_routes set entry = json_remove(entry, '$.download.map.coverage')`,
    );
    app = restart();
    await app.loadStoredRoutes();
    expect(app.packOf(stored())).toMatchObject({ path, coverage: null });
    await app.measureOldPacks();
    expect(app.packOf(stored())).toMatchObject({ path, coverage });
  });

  test('the upkeep notes the new version without touching the copy, even of a favorite', async () => {
    await app.checkDownloads(signal);
    await app.storeFavorites([routeOn(2)], signal);
    expect(stored().latestVersion).toBe(routeOn(2).updatedAt);
    await expectFirstCopy();
  });

  test.each([
    [410, 'withdrawn', true],
    [404, 'not_found', true],
    [404, 'unavailable', false],
    [null, undefined, false],
  ])('an answer of %s %s marks it withdrawn: %s', async (status, code, isWithdrawn) => {
    server.refusal = { status, problem: code ? { code, message: '' } : null };
    await app.checkDownloads(signal);
    app = restart();
    await app.loadStoredRoutes();
    expect(stored().isWithdrawn).toBe(isWithdrawn);
    await expectFirstCopy();
  });
});

test("a favorite's trace is kept, follows the server, and goes with the heart", async () => {
  await app.storeFavorites([routeOn(1)], signal);
  expect([stored().download, await storedTitle()]).toEqual([null, 'Lake, day 1']);
  server.route = routeOn(2);
  await app.storeFavorites([routeOn(2)], signal);
  await app.dropUnwanted([routeOn(2)]);
  expect(await storedTitle()).toBe('Lake, day 2');
  await app.dropUnwanted([]);
  expect(await storedTitle()).toBeUndefined();
});

test('a row that cannot be read costs that route alone', async () => {
  await download();
  const database = globalThis.phoneDatabases['sentier.db'];
  database.exec(`insert into stored_routes values ('torn', '{"summary":', '{}')`);
  app = restart();
  await app.loadStoredRoutes();
  expect(Object.keys(app.useStoredRoutes.getState().byId)).toEqual(['lake']);
  expect([await app.readStoredDetail('torn'), await storedTitle()]).toEqual([null, 'Lake, day 1']);
});
