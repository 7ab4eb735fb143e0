import type { ReactElement } from "react";
import { Blank } from "./Blank";
import { Button } from "./Button";
import { goBack, Screen } from "./Screen";

interface Props {
  title: string;
  text: string;
}

export function Missing(props: Props): ReactElement {
  return (
    <Blank art="help-outline" {...props}>
      <Button label="Go back" onPress={goBack} />
    </Blank>
  );
}

/** A whole screen, for something that is not there. */
export function Gone(props: Props): ReactElement {
  return (
    <Screen title="Studshelf">
      <Missing {...props} />
    </Screen>
  );
}
