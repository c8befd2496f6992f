import type { FoundRoute } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRoutesAtPin } from './requests';
import type { SearchState } from './store';

const SCREEN_SHARE = { small: 0.27, large: 0.62 };
/** What the small map leaves to the rest of the first view, down to the first card's title: fixed parts, then text. */
const OTHER_CONTENT_PT = { fixed: 345, text: 130 };
const MIN_HEIGHT_PT = 112;

export interface HomeMap {
  heightPt: number;
  isLarge: boolean;
  toggleSize(): void;
  /** The walker has moved the map. From then on only their choice of another place moves it. */
  isUserCamera: boolean;
  takeCamera(): void;
  /** The pin that was tapped, and the routes that start there. */
  pin: Position | null;
  atPin: UseQueryResult<FoundRoute[]>;
  /** Stays the same function between renders, or every pin would be sent to the renderer again. */
  choosePin(pin: Position | null): void;
}

/** What the walker has done with Home's map. A pin is let go when `searchKey` changes. */
export function useHomeMap(centre: Position | null, search: SearchState, searchKey: string): HomeMap {
  const { height, fontScale } = useWindowDimensions();
  const [isLarge, setLarge] = useState(false);
  const [takenAt, setTakenAt] = useState<number | null>(null);
  const [tapped, setTapped] = useState<{ pin: Position | null; searchKey: string } | null>(null);
  if (tapped && tapped.searchKey !== searchKey) setTapped(null);
  const pin = tapped?.searchKey === searchKey ? tapped.pin : null;

  const roomPt = height - OTHER_CONTENT_PT.fixed - OTHER_CONTENT_PT.text * fontScale;
  const smallPt = Math.max(MIN_HEIGHT_PT, Math.min(roomPt, height * SCREEN_SHARE.small));
  return {
    heightPt: Math.round(isLarge ? height * SCREEN_SHARE.large : smallPt),
    isLarge,
    toggleSize: () => setLarge(!isLarge),
    isUserCamera: takenAt === search.placeChoices,
    takeCamera: () => setTakenAt(search.placeChoices),
    pin,
    atPin: useRoutesAtPin(pin, centre, search.criteria),
    choosePin: useCallback((at) => setTapped({ pin: at, searchKey }), [searchKey]),
  };
}
