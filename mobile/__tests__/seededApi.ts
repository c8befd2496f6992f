import { getStats, listActivities, putActivity, getActivity } from '@sentier/core/api/activities';
import { getArticle, listArticles } from '@sentier/core/api/advice';
import { getRoute } from '@sentier/core/api/catalog';
import { getLedger, getLoyalty } from '@sentier/core/api/loyalty';
import { getMapInfo, getPackInfo } from '@sentier/core/api/maps';
import {
  countModerationQueues,
  getRouteToModerate,
  listFlaggedReviews,
  listRoutesToModerate,
} from '@sentier/core/api/moderation';
import { listNotices } from '@sentier/core/api/notices';
import { suggestPlaces } from '@sentier/core/api/places';
import { findRoutes, getFacetCounts, getNearestArea, getPins } from '@sentier/core/api/search';
import { getMyRoute, listMyRoutes } from '@sentier/core/api/submissions';
import { encodePins } from '@sentier/core/search/pins';
import { filterMaskOf } from '@sentier/core/search/filterMask';
import { fakeRoute, installFakeApi } from './fakeApi';

const pageOf = (...items) => ({ items, nextCursor: null });
const numbered = (turns) => turns.map((turn, index) => ({ ...turn, routeId: 'lake', index, text: '' }));

/** The fake API with one of everything that a screen shows, around a route called Lake along `course`. */
export function installSeededApi(course) {
  const api = installFakeApi();
  const route = {
    ...fakeRoute('lake', { title: 'Lake', start: course.geometry[0], photoIds: ['photo'] }),
    ...{ description: 'By the water.', ratingAvg: 4, ratingCount: 1, authorName: 'Camille', credit: '' },
    geometry: course.geometry.map((point, i) => ({ ...point, ele: 1000 + 30 * i })),
    instructions: numbered(course.instructions),
    reverseInstructions: numbered(course.reverseInstructions),
  };
  const day = route.updatedAt;
  const version = { ...route, status: 'pending', versionId: 'v1', liveStatus: null, difficultyStated: true };
  const screened = {
    ...{ ...version, nearestPlace: 'Passy (74)', sourceFile: null },
    warnings: [{ code: 'difficulty_conflict', message: '' }],
    duplicates: [{ id: 'other', title: 'Tarn', status: 'published' }],
  };
  const review = {
    ...{ id: 'review', routeId: 'lake', authorId: 'camille', authorName: 'Camille' },
    ...{ stars: 4, text: '', photoIds: ['photo'], hidden: false, createdAt: day },
  };
  const totals = { movingSec: 5400, distanceM: 6000, gainM: 0 };
  const activity = {
    ...{
      id: 'outing',
      routeId: 'lake',
      title: 'Lake',
      activity: 'hike',
      startedAt: day,
      endedAt: day,
      ...totals,
    },
    ...{ pointsStatus: 'credited', points: 150, pointsReason: null, leftOut: [] },
  };
  const article = { id: 'water', title: 'Carrying water', publishedAt: day, hasCover: true };
  const spans = [
    { text: 'Two litres', strong: true },
    { text: ' a day', href: 'https://sentier.test' },
  ];
  const body = [
    { type: 'paragraph', spans },
    { type: 'item', marker: '1.', spans },
    { type: 'image', alt: '', width: 4, height: 3, dataUrl: 'data:image/webp;base64,' },
  ];
  const tiles = { path: '/api/tiles/{z}/{x}/{y}', minZoom: 0, maxZoom: 14, bounds: [-5, 41, 10, 51] };
  const pack = { sizeBytes: 2e6, md5: '0'.repeat(32), minZoom: 8, maxZoom: 14, reduced: false, coverage: 1 };

  api.reviews.set(review.id, review);
  const answers = [
    [findRoutes, { ...pageOf({ ...route, awayM: 0 }), total: 1 }],
    [getFacetCounts, { census: [[filterMaskOf(route), 1]] }],
    [getPins, { total: 1, pins: encodePins([route.start]) }],
    [getNearestArea, { area: null }],
    [getRoute, route],
    [suggestPlaces, { items: [] }],
    [getMapInfo, { isSample: false, tiles, terrainCredit: null }],
    [getPackInfo, { state: 'ready', ...pack }],
    [listArticles, { items: [article] }],
    [getArticle, { ...article, body }],
    [listNotices, { items: [] }],
    [getStats, { activityCount: 1, points: 150, ...totals }],
    [listActivities, pageOf(activity)],
    [getActivity, activity],
    [putActivity, activity],
    [getLedger, { links: [], earnings: [] }],
    [getLoyalty, { provider: { isDemo: true, rewardsUrl: '' }, memberId: 'M-1', balance: 0 }],
    [listMyRoutes, pageOf(version)],
    [getMyRoute, version],
    [listRoutesToModerate, { ...pageOf(screened), total: 1 }],
    [
      countModerationQueues,
      {
        routes: { submitted: 1, imported: 0, rejected: 0, hidden: 0 },
        reviews: { flagged: 1, hidden: 0 },
        sources: [],
        withoutWarnings: 0,
      },
    ],
    [getRouteToModerate, screened],
    [listFlaggedReviews, pageOf({ ...review, routeTitle: 'Lake', flagCount: 1 })],
  ];
  for (const [endpoint, answer] of answers) api.serve(endpoint, () => answer);
  return Object.assign(api, { version });
}
