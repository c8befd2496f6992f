// The app's download code on expo-file-system's own in-memory mock and real SQLite, against a scripted server.
import { UNCHECKED_GROUND } from '@sentier/core/route/ground';
import { corridorTiles } from '@sentier/core/map/pack';
import { flipRow } from '@sentier/core/map/tiles';
import * as fileSystem from 'expo-file-system';
import { createHash } from 'node:crypto';

const { Directory, File, Paths } = fileSystem;
const md5 = (bytes) => createHash('md5').update(bytes).digest('hex');
const packsFolder = () => new Directory(Paths.document, 'packs');

// The mock's own checksum does not depend on what a file holds.
Object.defineProperty(File.prototype, 'md5', {
  get() {
    return md5(this.bytesSync());
  },
});

export const packFiles = () => (packsFolder().exists ? packsFolder().list() : []);
export const packTexts = () => packFiles().map((file) => file.textSync());
export const describeMap = (text) => ({
  state: 'ready',
  sizeBytes: text.length,
  md5: md5(text),
  minZoom: 8,
  maxZoom: 14,
  reduced: false,
  coverage: 1,
});

export function routeOn(day, more = {}) {
  const start = { lat: 45, lng: 6 };
  return {
    ...{ id: 'lake', authorId: null, source: 'community', title: `Lake, day ${day}`, description: '' },
    ...{
      activity: 'hike',
      difficulty: 'easy',
      ...{ shape: 'one_way', isLoop: false, hazards: [], practicalInfo: {}, ...UNCHECKED_GROUND },
      start,
      distanceM: 1112,
      durationMin: 14,
      gainM: 5,
      lossM: 0,
    },
    ...{
      status: 'published',
      rejectReason: null,
      ratingAvg: 0,
      ratingCount: 0,
      photoIds: [],
      outline: '',
      isSample: false,
    },
    ...{
      authorName: null,
      credit: null,
      geometry: [start, { lat: 45.01, lng: 6 }],
      instructions: [],
      reverseInstructions: [],
    },
    updatedAt: `2026-06-0${day}T08:00:00.000Z`,
    ...more,
  };
}

/** The tiles that every pack is found to hold: those within 2 km of the first route. */
const PACK_ROWS = [...corridorTiles(routeOn(1).geometry, 14)].map((tile) => ({ ...tile, y: flipRow(tile) }));

export const server = {};

/** Starts the app again, on the same files and database. */
export function restart() {
  jest.resetModules();
  jest.doMock('expo-file-system', () => fileSystem);
  jest.doMock('../queryPack', () => ({ queryPack: async () => PACK_ROWS }));
  const { ApiFailure } = jest.requireActual('../../api/failure');
  jest.doMock('../../session/callApi', () => ({
    async callApi({ path }) {
      if (server.refusal) throw new ApiFailure(server.refusal.status, server.refusal.problem);
      return path.endsWith('/info') ? server.info() : server.route;
    },
  }));
  return Object.assign(
    {},
    ...['../store', '../transfers', '../../sync/downloadUpkeep'].map((name) => jest.requireActual(name)),
  );
}

export function newPhone() {
  globalThis.phoneDatabases = {};
  if (packsFolder().exists) packsFolder().delete();
  Object.assign(server, {
    route: routeOn(1),
    map: 'first map',
    refusal: null,
    info: () => describeMap(server.map),
    send: async (file) => file.write(server.map),
  });
  File.downloadFileAsync = jest.fn((_url, file, options) => server.send(file, options));
  return restart();
}
