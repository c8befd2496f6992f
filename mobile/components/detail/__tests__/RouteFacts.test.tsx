import { fireEvent, screen } from '@testing-library/react-native';
import { fakeRoute } from '../../../__tests__/fakeApi';
import { renderInApp } from '../../../__tests__/renderInApp';
import { RouteFacts } from '../RouteFacts';
import { RouteFigures } from '../RouteFigures';

const routeWith = (more) => ({ ...fakeRoute('r', more), geometry: [] });
const show = (more) => renderInApp(<RouteFacts route={routeWith(more)} />);
const landmark = (kind, atM, name = null, drinkable = false) => ({ kind, atM, name, drinkable });

test('ground that was not checked never reads as free of hazards', () => {
  show({});
  expect(screen.getByText('Ground not checked')).toBeTruthy();
  expect(screen.queryByText(/No hazard/)).toBeNull();
});

test('a checked route says how much of it has no grade, or lies beyond the map', () => {
  show({ groundCoverage: { checkedShare: 0.99, gradedShare: 0.25, roadShare: 0.01 } });
  expect(screen.getAllByText(/%$/).map(({ props }) => props.children)).toEqual([
    'Graded paths: 25%',
    'No grade, so it may be harder: 73%',
    'Beyond the map, not checked: 1%',
  ]);
});

test('each section has its place and length, beside a stated difficulty that is too low', () => {
  show({
    hazards: ['alpine', 'ladder'],
    hazardSections: [
      { hazard: 'ladder', fromM: 0, toM: 3 },
      { hazard: 'alpine', fromM: 3210, toM: 3664 },
    ],
    landmarks: [landmark('pass', 3700, 'Col Long')],
  });
  for (const text of [
    /^For 450\sm, after 3.2\skm, near Col Long$/,
    /^For 10\sm, from the start$/,
    /harder ground than the stated/,
  ])
    expect(screen.getByText(text)).toBeTruthy();
});

test('water is drinkable only where the map says so, and a long list unfolds', () => {
  const springs = Array.from({ length: 8 }, (_, i) => landmark('water', 1000 * i, `Source ${i}`));
  show({ landmarks: [...springs, landmark('water', 9000, null, true)] });
  expect(screen.queryByText('Drinking water')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Show all (9)' }));
  expect(screen.getAllByText('Water, not known to be drinkable')).toHaveLength(8);
  expect(screen.getByText('Drinking water')).toBeTruthy();
});

test("the source's time stands beside the formula's, and its access with the start", () => {
  const route = routeWith({
    startPlace: 'Le Bourg',
    practicalInfo: { statedDurationMin: 90, parking: 'By the <church>' },
  });
  renderInApp(
    <>
      <RouteFigures route={route} />
      <RouteFacts route={route} />
    </>,
  );
  for (const text of [/^34\smin$/, /source gives 1\sh\s30/, 'Le Bourg', 'By the <church>'])
    expect(screen.getByText(text)).toBeTruthy();
});
