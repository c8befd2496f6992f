import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { askForLocation, locationProblem, useLocationAccess } from '../../lib/location/access';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Why guidance cannot start, and the way to put it right. Nothing where it can. `text` is for another need than guidance. */
export function LocationRefused({ text }: { text?: string }): ReactElement | null {
  const { t } = useTranslation();
  const problem = locationProblem(useLocationAccess());
  if (!problem) return null;
  return (
    <Callout
      intent="danger"
      icon="location-outline"
      title={t(`walk.location.${problem}`)}
      text={text ?? t(`walk.location.${problem}Hint`)}
    >
      {Platform.OS === 'web' ? (
        <Button kind="plain" label={t('common.retry')} onPress={askForLocation} />
      ) : (
        <Button
          kind="plain"
          label={t('common.openSettings')}
          onPress={() =>
            Platform.OS === 'android' && problem === 'switchedOff'
              ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
              : Linking.openSettings()
          }
        />
      )}
    </Callout>
  );
}
