import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Column, Frame } from "@/components/Screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Frame>
      <Column>
        <Blank
          art="construct-outline"
          title="Something came loose"
          text="Studshelf ran into a problem. Nothing was erased: your sets and waiting edits are still on this phone."
        >
          <Button look="main" label="Try again" onPress={retry} />
        </Blank>
      </Column>
    </Frame>
  );
}
