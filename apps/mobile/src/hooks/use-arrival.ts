import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

/** Marks a route's params as new, for a screen that is already open. */
export function newVisit<Params extends object>(params: Params): Params & { visit: string } {
  return { ...params, visit: String(Date.now()) };
}

/** Sets a screen's state from its params on each `newVisit`, before the screen is drawn. */
export function useArrival(setState: () => void): void {
  const { visit } = useLocalSearchParams<{ visit?: string }>();
  const [handled, setHandled] = useState<string>();
  if (!visit || visit === handled) return;
  setHandled(visit);
  setState();
}
