import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { explain } from '../../lib/api/explain';
import { useOutage } from '../../lib/api/online';
import { distanceText } from '../../lib/i18n/units';
import type { DownloadsOnHome } from '../../lib/search/useDownloadsOnHome';
import { releaseAnchor } from '../../lib/search/useOrigin';
import type { Results } from '../../lib/search/useResults';
import { palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';

interface Props {
  results: Results;
  downloads: DownloadsOnHome;
  hasCards: boolean;
  movedM: number;
  scrollToTop(): void;
}

interface Notice {
  icon: IconName;
  title: string;
  hint?: string;
  /** The list goes back to its top afterwards. */
  action?: { label: string; run(): void } | null;
}

function useNotice({ results, downloads, hasCards, movedM }: Props): Notice | null {
  const { t } = useTranslation();
  const outage = useOutage();
  const { pages, total, isOutdated } = results;
  const refresh = t('search.home.refresh');

  if (outage || pages.error) {
    if (!hasCards && !pages.data) return null;
    return {
      icon: outage ? 'cloud-offline-outline' : 'alert-circle-outline',
      title: outage ? t(`common.outage.${outage}.title`) : explain(pages.error),
      hint: t(pages.data ? 'search.home.mayBeOld' : 'search.home.comesBack'),
      action: downloads.show && { label: t('search.home.downloaded'), run: downloads.show },
    };
  }
  if (downloads.routes.length > 0 && pages.data && total) {
    const title = t('search.home.found', { count: total });
    return { icon: 'search', title, action: { label: t('search.home.show'), run: downloads.hide } };
  }
  if (movedM > 0) {
    const title = t('search.home.moved', { distance: distanceText(movedM) });
    return { icon: 'navigate-outline', title, action: { label: refresh, run: releaseAnchor } };
  }
  return isOutdated
    ? {
        icon: 'refresh',
        title: t('search.home.changed'),
        action: { label: refresh, run: results.showLatest },
      }
    : null;
}

/** Says what has changed behind the list, and offers to follow. It lies under the list, so no card moves for it. */
export function HomeNotice(props: Props): ReactElement | null {
  const notice = useNotice(props);
  if (!notice) return null;
  const { icon, title, hint, action } = notice;
  return (
    <View role="status" style={styles.notice}>
      <Icon name={icon} tone="action" />
      <View style={styles.words}>
        <AppText variant="small" strong>
          {title}
        </AppText>
        {hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          style={styles.action}
          onPress={() => {
            action.run();
            props.scrollToTop();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
    backgroundColor: palette.actionTint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: space.xs },
  action: { marginLeft: 'auto', paddingHorizontal: 0 },
});
