import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bytesOf, mapStateOf, packOf, useDownload } from '../../lib/downloads/store';
import { cancelDownload, useTransfers } from '../../lib/downloads/transfers';
import { useDownloadOffer } from '../../lib/downloads/useDownloadOffer';
import { failureText, mapCaveat } from '../../lib/downloads/messages';
import { sizeText } from '../../lib/i18n/units';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Icon } from '../ui/Icon';
import { TransferProgress } from './TransferProgress';

/** What is on the phone of a route, and the way to fetch or update it. */
export function DownloadControl({ route }: { route: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const stored = useDownload(route.id);
  const transfer = useTransfers((transfers) => transfers[route.id]);
  const { kind, pack, accept } = useDownloadOffer(route);

  if (transfer && transfer.phase !== 'failed') {
    return (
      // Cancel appears under the finger that tapped Download, and the other way round.
      <DoubleTapGuard resetKey="running">
        <TransferProgress step={transfer} onCancel={() => cancelDownload(route.id)} />
      </DoubleTapGuard>
    );
  }
  const held = packOf(stored);
  const map = held ?? (pack === null ? 'no_map' : (stored?.download.map ?? pack));
  const caveat = map && mapCaveat(map);
  const state = stored && mapStateOf(stored);
  const isWhole = state === 'whole';
  const isPartial = typeof map === 'object' && (map.coverage ?? 1) < 1;
  const size = pack && !held ? ` · ${sizeText(pack.sizeBytes)}` : '';
  return (
    <DoubleTapGuard resetKey="idle" style={styles.stack}>
      {stored && state && (
        <View role="status" style={styles.row}>
          <Icon
            name={isWhole ? 'checkmark-circle' : 'alert-circle-outline'}
            tone={isWhole ? 'success' : 'muted'}
          />
          <AppText strong tone={isWhole ? 'success' : 'ink'} style={styles.words}>
            {t(`downloads.status.${state}`, { size: sizeText(bytesOf(stored)) })}
          </AppText>
        </View>
      )}
      {caveat && isPartial && <Callout intent="warning" title={t('downloads.partialTitle')} text={caveat} />}
      {caveat && !isPartial && (
        <AppText variant="small" tone="muted">
          {caveat}
        </AppText>
      )}
      {kind === 'update' && <AppText variant="small">{t('downloads.outdated')}</AppText>}
      {transfer && (
        <Callout
          intent="danger"
          title={t(stored ? 'downloads.failedButKept' : 'downloads.failed')}
          text={failureText(transfer)}
        />
      )}
      {kind && (
        <Button
          kind="plain"
          icon={kind === 'update' ? 'refresh' : 'download-outline'}
          label={t(`downloads.offer.${kind}`) + size}
          onPress={accept}
        />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
