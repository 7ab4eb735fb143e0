import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/** Tells a slow reply whether the user is still looking at the part that asked for it. */
export function useStillHere(): () => boolean {
  const here = useRef(false);
  useFocusEffect(
    useCallback(() => {
      here.current = true;
      return () => {
        here.current = false;
      };
    }, []),
  );
  return () => here.current;
}
