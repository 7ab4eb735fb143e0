import { contract } from "@studshelf/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "@/components/fields/use-form";
import { useApi } from "../session/session-context";
import { CodeFlow } from "./CodeFlow";
import { EmailField, PasswordField } from "./fields";

const schema = contract.resetPassword.body.omit({ code: true });

export function ResetScreen(): ReactElement {
  const api = useApi();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const form = useForm(schema, { email, password: "" });
  return (
    <CodeFlow
      title="Reset password"
      intro="Choose a new password, and confirm it with a code. Your other devices will ask you to sign in again."
      action="Reset password"
      form={form}
      redeem={(body) => api.resetPassword({ body })}
    >
      <EmailField {...form.text("email")} />
      <PasswordField isNew label="New password" {...form.text("password")} />
    </CodeFlow>
  );
}
