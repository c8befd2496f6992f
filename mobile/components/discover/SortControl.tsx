import { SORTS, type Sort } from '@sentier/core/search/sort';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chooseSort } from '../../lib/search/store';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';

const ICONS: Record<Sort, IconName> = {
  nearest: 'navigate-outline',
  duration: 'time-outline',
  rating: 'star-outline',
};

/** Names the order of the list, and opens the choice of another. */
export function SortControl({ sort }: { sort: Sort }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const name = t(`search.sort.${sort}`);
  return (
    <>
      <Tappable
        aria-label={t('search.sort.current', { name })}
        style={styles.control}
        onPress={() => setOpen(true)}
      >
        <AppText variant="small" strong tone="link">
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} tone="link" />
      </Tappable>
      {isOpen && (
        <Sheet title={t('search.sort.title')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('search.sort.title')} style={styles.choices}>
            {SORTS.map((choice) => (
              <Pill
                key={choice}
                role="radio"
                icon={ICONS[choice]}
                label={t(`search.sort.${choice}`)}
                selected={choice === sort}
                onPress={() => {
                  setOpen(false);
                  chooseSort(choice);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  choices: { gap: space.sm },
});
