import type { ReactElement } from 'react';
import { ModeratorsOnly } from '../../components/moderation/ModeratorsOnly';
import { Queues } from '../../components/moderation/Queues';

export default function ModerationScreen(): ReactElement {
  return (
    <ModeratorsOnly>
      <Queues />
    </ModeratorsOnly>
  );
}
