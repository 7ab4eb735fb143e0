import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While there is an `onBack`, Android's back button calls it and leaves the screen in place. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
}
