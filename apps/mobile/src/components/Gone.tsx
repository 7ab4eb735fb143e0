import type { ReactElement } from "react";
import { Blank } from "./Blank";
import { Button } from "./Button";
import { goBack, Screen } from "./Screen";

/** A whole screen, for something that is not there. */
export function Gone({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Screen title="Studshelf">
      <Blank art="help-outline" title={title} text={text}>
        <Button label="Go back" onPress={goBack} />
      </Blank>
    </Screen>
  );
}
