import { phone, resetPhone } from '../../walk/__tests__/phone';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCompass } from '../useCompass';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

test('the compass ignores a shaking hand and a disturbed reading, and rests in a pocket', async () => {
  resetPhone();
  AppState.currentState = 'active';
  AppState.addEventListener.mockReturnValue({ remove() {} });
  const { result } = renderHook(() => useCompass(true));
  const after = (reading) => {
    act(() => phone.compass({ magHeading: 77, accuracy: 3, ...reading }));
    return result.current;
  };
  expect([355, 2, 20, -1].map((trueHeading) => after({ trueHeading }))).toEqual([355, 355, 20, 77]);
  expect(after({ trueHeading: 90, accuracy: 0 })).toBeNull();

  AppState.currentState = 'background';
  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(phone.compass).toBeNull();
});
