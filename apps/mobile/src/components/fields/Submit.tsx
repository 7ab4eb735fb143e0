import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "../Button";
import { layout } from "../layout";
import { Notice } from "../Notice";
import type { Form } from "./use-form";

interface Props extends Pick<ButtonProps, "label" | "onPress" | "disabled"> {
  form: Pick<Form<unknown>, "failure" | "isSubmitting">;
  /** A second way to submit, beside the main one. */
  other?: Pick<ButtonProps, "label" | "onPress">;
}

/** A form's main button, below the reason why its last try failed. */
export function Submit({ form, other, ...main }: Props): ReactElement {
  return (
    <>
      {form.failure && <Notice tone="danger" text={form.failure} />}
      <View style={layout.row}>
        {other && <Button {...other} style={styles.button} />}
        <Button look="main" busy={form.isSubmitting} {...main} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, minWidth: 96 } });
