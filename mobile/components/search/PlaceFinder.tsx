import { MAX_PLACE_QUERY_CHARS, type SuggestedPlace } from '@sentier/core/api/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { askForLocation, canLocate } from '../../lib/location/access';
import { usePlaceSuggestions } from '../../lib/search/requests';
import { choosePlace, useSearchStore, type ChosenPlace } from '../../lib/search/store';
import type { Origin } from '../../lib/search/useOrigin';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { Menu } from '../ui/Menu';
import { Pending } from '../ui/Pending';
import { SuggestionRow } from './SuggestionRow';

function toChosen(place: SuggestedPlace): ChosenPlace {
  const { name, commune, postalCode, department, lat, lng, approximate } = place;
  const detail = [postalCode, commune, department].filter(Boolean).join(' · ');
  return { name, detail, lat, lng, approximate };
}

/** The place field with its suggestions, "Near me" and the recent places. */
export function PlaceFinder({ origin, onDone }: { origin: Origin; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isRefused, setRefused] = useState(false);
  const recent = useSearchStore((state) => state.recent);
  const suggestions = usePlaceSuggestions(text, origin.centre);

  function choose(place: ChosenPlace | null): void {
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
    const [best] = (await suggestions.refetch({ cancelRefetch: false })).data ?? [];
    if (best) choose(toChosen(best));
  }

  const rows = (places: ChosenPlace[], icon: 'location-outline' | 'time-outline'): ReactElement[] =>
    places.map((place, i) => <SuggestionRow key={i} {...place} icon={icon} onPress={() => choose(place)} />);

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
              <Menu title={t('search.place.recent')}>{rows(recent, 'time-outline')}</Menu>
            )}
          </>
        ) : !suggestions.data ? (
          <Pending query={suggestions} blocks={3} height={56} />
        ) : suggestions.data.length === 0 ? (
          <EmptyState
            icon="search-outline"
            title={t('search.place.none')}
            hint={t('search.place.noneHint')}
          />
        ) : (
          <>
            <Menu>{rows(suggestions.data.map(toChosen), 'location-outline')}</Menu>
            <AppText variant="caption" tone="muted" centred>
              {t('search.place.credit')}
            </AppText>
          </>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingVertical: space.sm },
  list: { gap: space.md, padding: space.md, paddingTop: space.sm },
});
