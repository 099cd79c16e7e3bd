import { List } from '@mantine/core';
import { Banner } from '../ui/Banner';
import { t } from '../ui/messages';
import type { FormState } from './useSavingForm';
import type { StoredChange } from './useStoredRecord';

function Change({ author, was, ...change }: StoredChange) {
  const bold = { label: <b key="label">{change.label}</b>, now: <b key="now">{change.now}</b> };
  return (
    <li>{was ? t.parts('form.changedFromTo', bold, { author, was }) : t.parts('form.changedTo', bold, { author })}</li>
  );
}

export function FormProblem({ problem }: Pick<FormState, 'problem'>) {
  if (!problem) return null;
  const { tone, message, changes = [] } = problem;
  return (
    <Banner tone={tone}>
      {message}
      {changes.length > 0 && (
        <List fz="inherit" mt={4} spacing={2}>
          {changes.map((change) => (
            <Change key={change.field} {...change} />
          ))}
        </List>
      )}
    </Banner>
  );
}
