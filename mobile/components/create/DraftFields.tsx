import { MAX_ROUTE_PHOTOS } from '@sentier/core/api/submissions';
import { DIFFICULTIES } from '@sentier/core/route/model';
import { SHAPES, type Shape } from '@sentier/core/route/shape';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftControl } from '../../lib/drafts/useDraftForm';
import { PhotoPicker } from '../photos/PhotoPicker';
import { SHAPE_ICONS } from '../route/RouteTags';
import { FormField } from '../ui/Field';
import { ActivityChoice, Choice } from './Choice';

interface Props {
  control: DraftControl;
  /** What the line gives, once it is long enough to tell. */
  lineShape?: Shape;
}

export function DraftFields({ control, lineShape }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: activity } = useController({ control, name: 'activity' });
  const { field: difficulty } = useController({ control, name: 'difficulty' });
  const { field: shape } = useController({ control, name: 'shape' });
  const { field: photos } = useController({ control, name: 'photos' });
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
      <Choice
        label={t('create.fields.shape')}
        hint={lineShape && t('create.form.shapeHint', { shape: t(`route.shape.${lineShape}`) })}
        options={[
          { value: null, label: t('create.form.automatic') },
          ...SHAPES.map((value) => ({ value, label: t(`route.shape.${value}`), icon: SHAPE_ICONS[value] })),
        ]}
        value={shape.value}
        onChange={shape.onChange}
      />
      <PhotoPicker purpose="route" max={MAX_ROUTE_PHOTOS} value={photos.value} onChange={photos.onChange} />
    </>
  );
}
