import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bytesOf, packOf, useDownload } from '../../lib/downloads/store';
import { cancelDownload, useTransfers } from '../../lib/downloads/transfers';
import { useDownloadOffer } from '../../lib/downloads/useDownloadOffer';
import { failureText, mapCaveat } from '../../lib/downloads/messages';
import { sizeText } from '../../lib/i18n/units';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Icon } from '../ui/Icon';
import { TransferProgress } from './TransferProgress';

/** What is on the phone of a route, and the way to fetch or update it. */
export function DownloadControl({ route }: { route: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const stored = useDownload(route.id);
  const transfer = useTransfers((transfers) => transfers[route.id]);
  const { kind, pack, accept } = useDownloadOffer(route);

  if (transfer && transfer.phase !== 'failed') {
    return <TransferProgress step={transfer} onCancel={() => cancelDownload(route.id)} />;
  }
  const held = packOf(stored);
  const map = held ?? (pack === null ? 'no_map' : (stored?.download.map ?? pack));
  const caveat = map && mapCaveat(map);
  const size = pack && !held ? ` · ${sizeText(pack.sizeBytes)}` : '';
  return (
    <View style={styles.stack}>
      {stored && (
        <View role="status" style={styles.row}>
          <Icon
            name={held ? 'checkmark-circle' : 'checkmark-circle-outline'}
            tone={held ? 'success' : 'muted'}
          />
          <AppText strong tone={held ? 'success' : 'ink'} style={styles.words}>
            {t(held ? 'downloads.ready' : 'downloads.traceOnly', { size: sizeText(bytesOf(stored)) })}
          </AppText>
        </View>
      )}
      {caveat ? (
        <AppText variant="small" tone="muted">
          {caveat}
        </AppText>
      ) : null}
      {kind === 'update' && <AppText variant="small">{t('downloads.outdated')}</AppText>}
      {transfer && (
        <Callout
          intent="danger"
          title={t(stored ? 'downloads.failedButKept' : 'downloads.failed')}
          text={failureText(transfer.error)}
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
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
