import { contract } from "@studshelf/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "@/components/fields/use-form";
import { useApi } from "../session/session-context";
import { CodeFlow } from "./CodeFlow";
import { EmailField } from "./fields";

export function CodeSignInScreen(): ReactElement {
  const api = useApi();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const form = useForm(contract.requestCode.body, { email });
  return (
    <CodeFlow
      title="Sign in with a code"
      intro="We e-mail you a code, and you need no password."
      action="Sign in"
      form={form}
      redeem={(body) => api.signIn({ body })}
    >
      <EmailField {...form.text("email")} />
    </CodeFlow>
  );
}
