import type { Problem } from '@sentier/core/api/problem';
import { config as configureZod } from 'zod';
import { i18n, language } from '../i18n';
import { ApiFailure } from './failure';

/** A namespace's `problems` words its refusal codes, and its `fields` names the fields that the server may refuse. */
function lookUp(table: 'problems' | 'fields', key: string): string | undefined {
  const namespaces: Record<string, Record<string, string>>[] = Object.values(
    i18n.getResourceBundle(language, 'translation'),
  );
  return namespaces.map((namespace) => namespace[table]?.[key]).find((text) => typeof text === 'string');
}

export function problemText({ code, field, message }: Problem): string {
  const fieldName = code === 'invalid' && field && lookUp('fields', field.split('.')[0]);
  return fieldName
    ? i18n.t('common.invalidField', { field: fieldName })
    : (lookUp('problems', code) ?? message);
}

/** What went wrong, in the user's language. */
export function explain(error: unknown): string {
  if (!(error instanceof ApiFailure)) return i18n.t('common.failed');
  return error.problem
    ? problemText(error.problem)
    : i18n.t(`common.outage.${error.outage ?? 'offline'}.title`);
}

// Forms validate with core's schemas, so their messages are worded here.
configureZod({
  customError(issue) {
    if (issue.input === undefined || issue.input === '') return i18n.t('common.check.required');
    if (issue.code === 'too_small' && issue.origin === 'string') {
      return i18n.t('common.check.tooShort', { limit: issue.minimum });
    }
    if (issue.code === 'too_big' && issue.origin === 'string')
      return i18n.t('common.check.tooLong', { limit: issue.maximum });
    return i18n.t(
      issue.code === 'invalid_format' && issue.format === 'email'
        ? 'common.check.email'
        : 'common.check.other',
    );
  },
});
