import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  name: string,
): Value {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(`${name} has no provider`);
  }
  return value;
}
