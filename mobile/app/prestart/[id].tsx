import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteUnavailable } from '../../components/detail/RouteUnavailable';
import { Prestart } from '../../components/walk/Prestart';
import { useRouteDetail } from '../../lib/detail/useRouteDetail';

export default function PrestartPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRouteDetail(id);
  return lookup.route ? <Prestart route={lookup.route} /> : <RouteUnavailable lookup={lookup} />;
}
