import { List } from '@mantine/core';
import { Banner } from './Banner';
import type { FormState } from './useSavingForm';

export function FormProblem({ problem }: Pick<FormState, 'problem'>) {
  if (!problem) return null;
  const { tone, message, changes = [] } = problem;
  return (
    <Banner tone={tone}>
      {message}
      {changes.length > 0 && (
        <List fz="inherit" mt={4} spacing={2}>
          {changes.map(({ field, author, label, was, now }) => (
            <li key={field}>
              {author} changed <b>{label}</b> {was && `from ${was} `}to <b>{now}</b>.
            </li>
          ))}
        </List>
      )}
    </Banner>
  );
}
