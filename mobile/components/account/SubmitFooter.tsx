import type { ReactElement } from 'react';
import type { Submission } from '../../lib/session/useSubmit';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function SubmitFooter({ label, submit, busy, failure }: Submission & { label: string }): ReactElement {
  return (
    <>
      {failure ? <Callout intent="danger" text={failure} /> : null}
      <Button label={label} busy={busy} onPress={submit} />
    </>
  );
}
