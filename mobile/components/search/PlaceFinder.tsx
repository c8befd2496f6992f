import { MAX_PLACE_QUERY_CHARS } from '@sentier/core/api/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { askForLocation, canLocate } from '../../lib/location/access';
import { choosePlace, useSearchStore, type ChosenPlace } from '../../lib/search/store';
import { releaseAnchor, type Origin } from '../../lib/search/useOrigin';
import { useSuggestions } from '../../lib/search/useSuggestions';
import { toChosenPlace } from '../../lib/search/wording';
import { space } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Field } from '../ui/Field';
import { Menu } from '../ui/Menu';
import { openRoute, SuggestionList } from './SuggestionList';
import { SuggestionRow } from './SuggestionRow';

/** The search box with its suggestions, "Near me" and the recent places. */
export function PlaceFinder({ origin, onDone }: { origin: Origin; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isRefused, setRefused] = useState(false);
  const recent = useSearchStore((state) => state.recent);
  const suggestions = useSuggestions(text, origin.centre);

  function choose(place: ChosenPlace | null): void {
    if (!place) releaseAnchor();
    choosePlace(place);
    onDone();
  }

  async function chooseNearMe(): Promise<void> {
    if (origin.device.status !== 'denied' || canLocate(await askForLocation())) choose(null);
    else setRefused(true);
  }

  // The suggestions on screen may still be those of the letter before.
  async function chooseBest(): Promise<void> {
    if (!text.trim()) return;
    const { data } = await suggestions.query.refetch({ cancelRefetch: false });
    const [place] = data?.items ?? [];
    const [route] = data?.routes ?? suggestions.stored;
    if (place) choose(toChosenPlace(place));
    else if (route) openRoute(route);
  }

  return (
    <>
      <View style={styles.field}>
        <Field
          label={t('search.place.label')}
          placeholder={t('search.place.example')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={chooseBest}
          maxLength={MAX_PLACE_QUERY_CHARS}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {!text.trim() ? (
          <>
            <Menu>
              <SuggestionRow icon="navigate" name={t('search.place.nearMe')} onPress={chooseNearMe} />
            </Menu>
            {isRefused && origin.device.status === 'denied' && (
              <Callout intent="warning" text={t('search.place.locationOff')}>
                {Platform.OS !== 'web' && (
                  <Button
                    kind="plain"
                    label={t('common.openSettings')}
                    onPress={() => Linking.openSettings()}
                  />
                )}
              </Callout>
            )}
            {recent.length > 0 && (
              <Menu title={t('search.place.recent')}>
                {recent.map((place, i) => (
                  <SuggestionRow key={i} {...place} icon="time-outline" onPress={() => choose(place)} />
                ))}
              </Menu>
            )}
          </>
        ) : (
          <SuggestionList suggestions={suggestions} onPlace={choose} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingVertical: space.sm },
  list: { gap: space.md, padding: space.md, paddingTop: space.sm },
});
