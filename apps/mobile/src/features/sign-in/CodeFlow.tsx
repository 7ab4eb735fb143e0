import { CODE_MINUTES, codeLoginSchema, type Session } from "@studshelf/core";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Submit } from "@/components/fields/Submit";
import { TextField } from "@/components/fields/TextField";
import { type Form, useForm } from "@/components/fields/use-form";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useToast } from "@/components/toast-context";
import { useSession } from "../session/session-context";

const codeSchema = codeLoginSchema.pick({ code: true });

interface StepProps {
  email: string;
  action: string;
  redeem(code: string): Promise<Session>;
  onBack(): void;
}

function CodeStep({ email, action, redeem, onBack }: StepProps): ReactElement {
  const { api, begin } = useSession();
  usePreventRemove(true, onBack);
  const toast = useToast();
  const form = useForm(codeSchema, { code: "" });
  const finish = form.submit(async ({ code }) => begin(await redeem(code)));

  async function sendAgain(): Promise<void> {
    await api.requestCode({ body: { email } });
    toast({ text: "A new code is on its way" });
  }

  return (
    <Screen title="Check your e-mail" onBack={onBack}>
      <Txt tone="secondary">
        We sent a six-digit code to {email}. It works for {CODE_MINUTES} minutes.
      </Txt>
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={finish}
        {...form.text("code")}
      />
      <Submit form={form} label={action} onPress={finish} />
      <Button look="link" label="Send a new code" onPress={sendAgain} />
    </Screen>
  );
}

interface Props<Details> {
  title: string;
  intro: string;
  action: string;
  form: Pick<Form<unknown, Details>, "submit" | "failure" | "isSubmitting">;
  redeem(body: Details & { code: string }): Promise<Session>;
  children: ReactNode;
}

/** Takes a form's details, mails a code to its address, and finishes with that code. */
export function CodeFlow<Details extends { email: string }>({
  title,
  intro,
  action,
  form,
  redeem,
  children,
}: Props<Details>): ReactElement {
  const { api } = useSession();
  const [details, setDetails] = useState<Details>();
  const sendCode = form.submit(async (checked) => {
    await api.requestCode({ body: { email: checked.email } });
    setDetails(checked);
  });

  if (details) {
    return (
      <CodeStep
        email={details.email}
        action={action}
        redeem={(code) => redeem({ ...details, code })}
        onBack={() => setDetails(undefined)}
      />
    );
  }
  return (
    <Screen title={title}>
      <Txt tone="secondary">{intro}</Txt>
      {children}
      <Submit form={form} label="Send code" onPress={sendCode} />
    </Screen>
  );
}
