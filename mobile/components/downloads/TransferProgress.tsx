import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TransferStep } from '../../lib/downloads/transfers';
import { sizeText } from '../../lib/i18n/units';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

interface Props {
  step: Exclude<TransferStep, { phase: 'failed' }>;
  onCancel(): void;
}

export function TransferProgress({ step, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  // iOS suspends the app, and its download, when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isFetching = step.phase === 'fetching';
  const percent = isFetching ? Math.floor((step.receivedBytes / step.sizeBytes) * 100) : 0;
  const text = isFetching
    ? t('downloads.fetching', { percent, size: sizeText(step.sizeBytes) })
    : t('downloads.preparing');
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="small">{text}</AppText>
        <View style={styles.groove}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
      <RoundButton icon="close" label={t('downloads.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52 },
  progress: { flex: 1, gap: space.sm },
  groove: { height: 6, borderRadius: corner.round, overflow: 'hidden', backgroundColor: palette.line },
  done: { height: '100%', backgroundColor: palette.action },
});
