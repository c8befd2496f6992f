import type { RouteDetail } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const TOPICS = ['startPlace', 'roadAccess', 'publicTransport', 'parking', 'waymarking'] as const;

/** Where the route starts, and what its source says of getting there and following it. */
export function PracticalCard({ route }: { route: RouteDetail }): ReactElement | null {
  const { t } = useTranslation();
  const texts = { ...route.practicalInfo, startPlace: route.startPlace };
  const topics = TOPICS.filter((topic) => texts[topic]);
  if (topics.length === 0) return null;
  return (
    <Card title={t('detail.practical.title')}>
      {topics.map((topic) => (
        <View key={topic}>
          <AppText variant="small" tone="muted">
            {t(`detail.practical.${topic}`)}
          </AppText>
          <AppText selectable>{texts[topic]}</AppText>
        </View>
      ))}
    </Card>
  );
}
