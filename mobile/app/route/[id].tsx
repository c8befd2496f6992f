import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteAbsent } from '../../components/detail/RouteAbsent';
import { RouteView } from '../../components/detail/RouteView';
import { useRouteDetail } from '../../lib/detail/useRouteDetail';

export default function RouteDetailPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRouteDetail(id);
  return lookup.route ? <RouteView route={lookup.route} /> : <RouteAbsent lookup={lookup} />;
}
