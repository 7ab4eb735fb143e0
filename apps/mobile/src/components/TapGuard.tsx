import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 350;

const GuardContext = createContext(() => {});

/** Keeps the second tap of a double tap from whatever the first one puts under the thumb. */
export const useTapGuard = (): (() => void) => useContext(GuardContext);

export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [raised, setRaised] = useState(false);
  useEffect(() => {
    if (!raised) return;
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised]);
  return (
    <GuardContext value={useCallback(() => setRaised(true), [])}>
      {children}
      {raised && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </GuardContext>
  );
}
