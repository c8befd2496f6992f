import { MAX_ROUTE_PHOTOS } from '@sentier/core/api/submissions';
import { DIFFICULTIES } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftControl } from '../../lib/drafts/useDraftForm';
import { PhotoPicker } from '../photos/PhotoPicker';
import { FormField } from '../ui/Field';
import { Menu, MenuRow } from '../ui/Menu';
import { ActivityChoice, Choice } from './Choice';

interface Props {
  control: DraftControl;
  /** What the loop switch shows until the author sets it. */
  looksLikeLoop: boolean;
}

export function DraftFields({ control, looksLikeLoop }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: activity } = useController({ control, name: 'activity' });
  const { field: difficulty } = useController({ control, name: 'difficulty' });
  const { field: loop } = useController({ control, name: 'isLoop' });
  const { field: photos } = useController({ control, name: 'photos' });
  const isLoop = loop.value ?? looksLikeLoop;
  return (
    <>
      <FormField control={control} name="title" label={t('create.fields.title')} />
      <FormField
        control={control}
        name="description"
        multiline
        label={t('create.fields.description')}
        hint={t('create.form.descriptionHint')}
      />
      <ActivityChoice value={activity.value} onChange={activity.onChange} />
      <Choice
        label={t('create.fields.difficulty')}
        hint={t('create.form.difficultyHint')}
        options={[
          { value: null, label: t('create.form.automatic') },
          ...DIFFICULTIES.map((value) => ({ value, label: t(`route.difficulty.${value}`) })),
        ]}
        value={difficulty.value}
        onChange={difficulty.onChange}
      />
      <Menu>
        <MenuRow icon="sync" label={t('route.loop')} on={isLoop} onPress={() => loop.onChange(!isLoop)} />
      </Menu>
      <PhotoPicker purpose="route" max={MAX_ROUTE_PHOTOS} value={photos.value} onChange={photos.onChange} />
    </>
  );
}
