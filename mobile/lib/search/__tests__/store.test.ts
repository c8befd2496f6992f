import { ANY_ROUTE } from '@sentier/core/search/criteria';
import { storeValue } from '../../storage/keyValueStore';
import { changeCriteria, choosePlace, restoreSearch, toggleOption, useSearchStore } from '../store';

const place = (name) => ({ name, lat: 45, lng: 6 });

async function restart() {
  useSearchStore.setState(useSearchStore.getInitialState());
  await restoreSearch();
  return useSearchStore.getState();
}

test('the place, the filters and the five latest places survive a restart', async () => {
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F', 'D']) choosePlace(place(name));
  toggleOption({ name: 'loop', value: 'true' });
  toggleOption({ name: 'gain', value: '900-' });
  changeCriteria((criteria) => ({ ...criteria, radiusKm: 55 }));
  expect(await restart()).toEqual({
    place: place('D'),
    recent: ['D', 'F', 'E', 'C', 'B'].map(place),
    criteria: { ...ANY_ROUTE, loop: ['true'], gain: ['900-'], radiusKm: 55 },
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
