import { use, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A hook was used outside its provider');
  return value;
}
