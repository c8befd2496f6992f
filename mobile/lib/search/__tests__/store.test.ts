import { ANY_ROUTE } from '@sentier/core/search/criteria';
import { storeValue } from '../../storage/keyValueStore';
import {
  changeCriteria,
  choosePlace,
  chooseSort,
  restoreSearch,
  toggleOption,
  useSearchStore,
} from '../store';

const place = (name) => ({ name, lat: 45, lng: 6 });

async function restart() {
  useSearchStore.setState(useSearchStore.getInitialState());
  await restoreSearch();
  return useSearchStore.getState();
}

test('the place, the filters, the order and the five latest places survive a restart', async () => {
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F', 'D']) choosePlace(place(name));
  toggleOption({ name: 'shape', value: 'one_way' });
  toggleOption({ name: 'gain', value: '900-' });
  changeCriteria((criteria) => ({ ...criteria, radiusKm: 55 }));
  chooseSort('rating');
  expect(await restart()).toEqual({
    sort: 'rating',
    placeChoices: 0,
    place: place('D'),
    recent: ['D', 'F', 'E', 'C', 'B'].map(place),
    criteria: { ...ANY_ROUTE, shape: ['one_way'], gain: ['900-'], radiusKm: 55 },
  });
});

test('stored filters that the server would refuse are dropped, and the place stays', async () => {
  await storeValue('search', { place: place('A'), recent: [], query: { length: '3-7' } });
  expect(await restart()).toMatchObject({ place: place('A'), criteria: ANY_ROUTE });
});

test('an unreadable stored search leaves the default one', async () => {
  await storeValue('search', { place: { name: 'A' }, recent: 3 });
  expect(await restart()).toEqual(useSearchStore.getInitialState());
});

test('the "loop only" that 0.1.0 stored becomes the shape', async () => {
  await storeValue('search', {
    place: null,
    recent: [],
    query: { radiusKm: 30, loop: 'true', activity: 'hike' },
  });
  expect(await restart()).toMatchObject({
    sort: 'nearest',
    criteria: { loop: [], shape: ['loop'], activity: ['hike'] },
  });
});
