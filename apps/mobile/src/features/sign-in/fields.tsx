import { type ReactElement, useState } from "react";
import { TextField, type TextFieldProps } from "@/components/fields/TextField";
import { RoundButton } from "@/components/RoundButton";

type Props = Omit<TextFieldProps, "label"> & { label?: string };

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export function EmailField(props: Props): ReactElement {
  return (
    <TextField label="E-mail" inputMode="email" autoComplete="email" {...VERBATIM} {...props} />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      hint={isNew ? "At least 8 characters" : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      secureTextEntry={!shown}
      after={
        <RoundButton
          bare
          label={shown ? "Hide password" : "Show password"}
          icon={shown ? "eye-off-outline" : "eye-outline"}
          onPress={() => setShown(!shown)}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}
