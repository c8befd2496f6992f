import type { Relaxation } from '@sentier/core/search/relaxations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { changeCriteria } from '../../lib/search/store';
import { relaxationText } from '../../lib/search/wording';
import { corner, palette, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

/** One button for each way out of a search with no result, with the number of routes that it gives. */
export function Relaxations({ relaxations }: { relaxations: Relaxation[] }): ReactElement[] {
  const { t } = useTranslation();
  return relaxations.map((relaxation) => {
    const label = relaxationText(relaxation);
    const routes = t('search.routes', { count: relaxation.total });
    return (
      <Tappable
        key={label}
        aria-label={`${label}, ${routes}`}
        style={styles.relaxation}
        onPress={() => changeCriteria(() => relaxation.criteria)}
      >
        <Icon
          name={relaxation.dropped.length > 0 ? 'close-circle-outline' : 'expand-outline'}
          tone="action"
        />
        <AppText variant="small" strong style={styles.label}>
          {label}
        </AppText>
        <AppText variant="small" strong tone="action">
          {routes}
        </AppText>
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  relaxation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  label: { flex: 1 },
});
