import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { outageOf } from '../../lib/api/failure';
import { explain } from '../../lib/api/explain';
import { corner, palette, space } from '../../lib/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  query: { error: unknown; refetch(): unknown };
  /** How many skeleton blocks stand in while it loads, and how tall. */
  blocks?: number;
  height?: number;
}

/** Stands in for a query that has no data yet: a skeleton, "You're offline", or the failure with a way to retry. */
export function Pending({ query: { error, refetch }, blocks = 2, height = 120 }: Props): ReactElement {
  const { t } = useTranslation();
  const outage = outageOf(error);
  if (outage) {
    const { title, hint } = t(`common.outage.${outage}`, { returnObjects: true });
    return <EmptyState icon="cloud-offline-outline" title={title} hint={hint} />;
  }
  if (error) {
    return (
      <EmptyState icon="alert-circle-outline" title={explain(error)}>
        <Button kind="plain" label={t('common.retry')} onPress={() => refetch()} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: blocks }, (_, i) => (
        <View key={i} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  block: { borderRadius: corner.card, backgroundColor: palette.line },
});
