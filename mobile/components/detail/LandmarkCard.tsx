import type { Landmark } from '@sentier/core/route/ground';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANDMARK_ICONS, landmarkKindText } from '../../lib/detail/groundText';
import { distanceText } from '../../lib/i18n/units';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconBubble } from '../ui/Icon';
import { FoldedList } from './FoldedList';

const LANDMARKS_SHOWN = 6;
const AT_START_M = 100;

export function LandmarkCard({ landmarks }: { landmarks: readonly Landmark[] }): ReactElement | null {
  const { t } = useTranslation();
  if (landmarks.length === 0) return null;
  return (
    <Card title={t('detail.landmarks.title')}>
      <FoldedList
        items={landmarks}
        shown={LANDMARKS_SHOWN}
        renderItem={(landmark, i) => (
          <View key={i} accessible style={styles.row}>
            <IconBubble name={LANDMARK_ICONS[landmark.kind]} size={32} />
            <View style={styles.words}>
              <AppText variant="small" strong>
                {landmark.name ?? landmarkKindText(landmark)}
              </AppText>
              {landmark.name !== null && (
                <AppText variant="caption" tone="muted">
                  {landmarkKindText(landmark)}
                </AppText>
              )}
            </View>
            <AppText variant="small" tone="muted">
              {landmark.atM < AT_START_M ? t('detail.landmarks.start') : distanceText(landmark.atM)}
            </AppText>
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
