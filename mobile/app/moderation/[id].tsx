import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ModeratorsOnly } from '../../components/moderation/ModeratorsOnly';
import { RouteUnderReview } from '../../components/moderation/RouteUnderReview';

export default function ModerateRouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ModeratorsOnly>
      <RouteUnderReview key={id} id={id} />
    </ModeratorsOnly>
  );
}
