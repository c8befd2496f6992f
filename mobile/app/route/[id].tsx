import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteUnavailable } from '../../components/detail/RouteUnavailable';
import { RouteView } from '../../components/detail/RouteView';
import { useRouteDetail } from '../../lib/detail/useRouteDetail';

export default function RouteDetailPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRouteDetail(id);
  return lookup.route ? <RouteView route={lookup.route} /> : <RouteUnavailable lookup={lookup} />;
}
