import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../../../lib/i18n';
import { ShowButton } from '../ShowButton';

test('on iOS, which has no live regions, each new count is announced', () => {
  const announce = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockImplementation(() => {});
  render(<ShowButton total={1204} />);
  expect(screen.getByRole('button', { name: 'Show 1,204 routes' })).toBeTruthy();
  for (const total of [1204, 1, 0]) screen.rerender(<ShowButton total={total} />);
  expect(announce.mock.calls.map(([text]) => text)).toEqual(['Show 1 route', 'No route matches']);
});
