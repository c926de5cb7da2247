import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws outside that context's provider. */
export function createRequiredContext<T>(contextName: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);

  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }
  return [context, useRequiredContext];
}
