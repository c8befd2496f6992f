import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from './AppText';

interface Props {
  figures: { label: string; value: string }[];
  columns?: number;
}

/** Large numbers with their names under them. */
export function Figures({ figures, columns = figures.length }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={{ width: `${100 / columns}%` }}
        >
          <AppText
            variant="figure"
            centred
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.15}
          >
            {value}
          </AppText>
          <AppText variant="caption" tone="muted" centred maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
});
