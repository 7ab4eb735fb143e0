import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useSheets } from "../use-sheets";

/** Asks before unsaved typing is left behind. The function that it returns leaves without asking. */
export function useLeaveGuard(isDirty: boolean): (leave: () => void) => void {
  const navigation = useNavigation();
  const { confirm } = useSheets();
  const [leave, setLeave] = useState<() => void>();

  usePreventRemove(isDirty && !leave, async ({ data }) => {
    const discard = await confirm({
      title: "Discard your changes?",
      text: "What you entered here has not been saved.",
      yes: "Discard",
      no: "Keep editing",
    });
    if (discard) navigation.dispatch(data.action);
  });
  // The guard has to be down before the screen goes.
  useEffect(() => void leave?.(), [leave]);

  return (next) => setLeave(() => next);
}
