import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIMULATION_SPEEDS, useSimulation } from '../../lib/location/simulation';
import { Pill, Wrap } from '../ui/Pill';

export function SimulationControls(): ReactElement {
  const { t } = useTranslation();
  const { speed, straying } = useSimulation();
  return (
    <Wrap style={styles.row}>
      <Wrap role="radiogroup" aria-label={t('walk.simulation.speedLabel')}>
        {SIMULATION_SPEEDS.map((choice) => (
          <Pill
            key={choice}
            role="radio"
            label={t('walk.simulation.speed', { speed: choice })}
            selected={choice === speed}
            onPress={() => useSimulation.setState({ speed: choice })}
          />
        ))}
      </Wrap>
      <Pill
        role="checkbox"
        icon="git-branch-outline"
        label={t('walk.simulation.stray')}
        selected={straying}
        onPress={() => useSimulation.setState({ straying: !straying })}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
