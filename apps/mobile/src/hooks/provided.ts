import { type Context, createContext, useContext } from "react";

/** A context without a default, and the hook that reads it. */
export function provided<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`${name} is read outside its provider`);
    return value;
  }
  return [context, useValue];
}
