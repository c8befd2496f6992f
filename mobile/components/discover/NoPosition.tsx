import type { Criteria } from '@sentier/core/search/criteria';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DevicePosition } from '../../lib/location/useDevicePosition';
import { NearestArea } from '../search/NearestArea';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Home with no place chosen and no position: still being looked for, denied, or not found. */
export function NoPosition({
  status,
  criteria,
}: {
  status: DevicePosition['status'];
  criteria: Criteria;
}): ReactElement {
  const { t } = useTranslation();
  const title = status === 'denied' || status === 'unavailable' ? status : 'locating';
  return (
    <EmptyState
      icon="navigate-outline"
      title={t(`search.home.${title}`)}
      hint={t('search.home.noPositionHint')}
    >
      <NearestArea centre={null} criteria={criteria} />
      <Button
        kind="plain"
        icon="search"
        label={t('search.place.choose')}
        onPress={() => router.push('/search?only=place')}
      />
    </EmptyState>
  );
}
