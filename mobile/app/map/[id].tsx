import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteUnavailable } from '../../components/detail/RouteUnavailable';
import { FullMap } from '../../components/detail/FullMap';
import { useRouteDetail } from '../../lib/detail/useRouteDetail';

export default function RouteMapPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRouteDetail(id);
  return lookup.route ? <FullMap route={lookup.route} /> : <RouteUnavailable lookup={lookup} />;
}
