import { bySeverity, understatesGround, type Hazard } from '@sentier/core/route/ground';
import type { RouteDetail } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { coverageLines, HAZARD_ICON, hazardName, sectionText } from '../../lib/detail/groundText';
import { space } from '../../lib/theme';
import { hazardIntent } from '../route/HazardWarning';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { FoldedList } from './FoldedList';

const SECTIONS_SHOWN = 5;

/** Each hazard with its sections, then how much of the route the map knows. Silence would read as safe. */
export function GroundCard({ route }: { route: RouteDetail }): ReactElement {
  const { t } = useTranslation();
  const { hazards, difficulty, groundCoverage } = route;
  return (
    <Card title={t('detail.ground.title')}>
      {understatesGround(difficulty, hazards) && (
        <AppText variant="small" strong tone="danger">
          {t('detail.ground.understated')}
        </AppText>
      )}
      {bySeverity(hazards).map((hazard) => (
        <HazardSections key={hazard} route={route} hazard={hazard} />
      ))}
      {groundCoverage.checkedShare === 0 ? (
        <Callout
          intent="neutral"
          icon="help-circle-outline"
          title={t('detail.ground.unchecked')}
          text={t('detail.ground.uncheckedHint')}
        />
      ) : (
        <View style={styles.lines}>
          {hazards.length === 0 && <AppText>{t('detail.ground.noHazard')}</AppText>}
          {coverageLines(groundCoverage).map((line) => (
            <AppText key={line} variant="small" tone="muted">
              {line}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

function HazardSections({ route, hazard }: { route: RouteDetail; hazard: Hazard }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout
      icon={HAZARD_ICON}
      intent={hazardIntent([hazard])}
      title={hazardName(hazard)}
      text={t(`route.hazardHint.${hazard}`)}
    >
      <View style={[styles.lines, styles.underText]}>
        <FoldedList
          items={route.hazardSections.filter((section) => section.hazard === hazard)}
          shown={SECTIONS_SHOWN}
          renderItem={(section) => (
            <AppText key={section.fromM} variant="small" strong>
              {sectionText(section, route.landmarks)}
            </AppText>
          )}
        />
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  underText: { paddingLeft: 20 + space.sm },
});
