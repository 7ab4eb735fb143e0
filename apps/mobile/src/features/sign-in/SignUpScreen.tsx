import { contract } from "@studshelf/core";
import type { ReactElement } from "react";
import { CurrencyField } from "@/components/fields/CurrencyField";
import { TextField } from "@/components/fields/TextField";
import { useForm } from "@/components/fields/use-form";
import { useApi } from "../session/session-context";
import { CodeFlow } from "./CodeFlow";
import { deviceCurrency } from "./device-currency";
import { EmailField, PasswordField } from "./fields";

const schema = contract.signUp.body.omit({ code: true }).required();

export function SignUpScreen(): ReactElement {
  const api = useApi();
  const form = useForm(schema, {
    displayName: "",
    email: "",
    password: "",
    currency: deviceCurrency(),
  });
  return (
    <CodeFlow
      title="Create an account"
      intro="Free, with no ads. Your profile is private until you say otherwise."
      action="Create account"
      form={form}
      redeem={(body) => api.signUp({ body })}
    >
      <TextField label="Display name" autoComplete="nickname" {...form.text("displayName")} />
      <EmailField {...form.text("email")} />
      <PasswordField isNew {...form.text("password")} />
      <CurrencyField
        label="Currency"
        hint="The one that you usually pay in"
        {...form.field("currency")}
      />
    </CodeFlow>
  );
}
