import { use, type Context } from 'react';

/** Reads `context`, and throws if the component is not rendered inside `providerName`. */
export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = use(context);
  if (value === null) {
    throw new Error(`component must be rendered inside ${providerName}`);
  }
  return value;
}
