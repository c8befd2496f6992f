import { suggestPlaces } from '@sentier/core/api/places';
import { positionIn } from '@sentier/core/api/query';
import { startChangePoller } from '../db/changePoller';
import type { Feature } from '../http/api';
import { CurrentGazetteer } from './current';

export const placesApi: Feature = async (api, { db, report }) => {
  const gazetteer = new CurrentGazetteer(db);
  const poller = await startChangePoller('Place search', () => gazetteer.catchUp(), report);
  api.app.addHook('onClose', () => poller.stop());
  api.app.addHook('onListen', async () => void (await gazetteer.get()));

  api.serve(suggestPlaces, async ({ query }) => {
    await poller.fresh();
    return { items: (await gazetteer.get()).suggest(query.q, positionIn(query)) };
  });
};
