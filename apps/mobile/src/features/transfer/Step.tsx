import { usePreventRemove } from "expo-router/react-navigation";
import type { ComponentProps, ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";

/** A later step of the import, from which the system's back gesture also leads to the one before. */
export function Step(props: ComponentProps<typeof Screen> & { onBack(): void }): ReactElement {
  usePreventRemove(true, () => props.onBack());
  return <Screen {...props} />;
}

/** Says why the button below it is disabled. */
export function Obstacle({ text }: { text: string }): ReactElement {
  return (
    <Txt role="status" kind="note" tone="accent" center>
      {text}
    </Txt>
  );
}
