import { rebrickablePasswordSchema, rebrickableTokenSchema } from "@studshelf/core";
import type { ReactElement } from "react";
import { z } from "zod";
import { Submit } from "@/components/fields/Submit";
import { TextField } from "@/components/fields/TextField";
import { useForm } from "@/components/fields/use-form";
import { Notice, OfflineNotice } from "@/components/Notice";
import { Segments } from "@/components/Segments";
import { useOnline } from "@/device/services";
import { useApi } from "../session/session-context";
import { PasswordField } from "../sign-in/fields";
import type { RebrickableAccount } from "./RebrickableLists";
import { Step } from "./Step";

const WAYS = [
  { value: "password", label: "Password" },
  { value: "token", label: "User token" },
] as const;

const BLANK = { way: "password", apiKey: "", username: "", password: "", userToken: "" };

/** Checks and sends only the fields of the chosen way. */
const loginSchema = z
  .custom<typeof BLANK>()
  .transform((typed): unknown => typed)
  .pipe(
    z
      .discriminatedUnion("way", [
        rebrickablePasswordSchema.extend({ way: z.literal("password") }),
        rebrickableTokenSchema.extend({ way: z.literal("token") }),
      ])
      .transform(({ way: _, ...login }) => login),
  );

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;

interface Props {
  onFound(account: RebrickableAccount): void;
  onBack(): void;
}

export function RebrickableLogin({ onFound, onBack }: Props): ReactElement {
  const [api, online] = [useApi(), useOnline()];
  const form = useForm(loginSchema, BLANK);
  const findLists = form.submit(async (login) => {
    const { items, userToken } = await api.rebrickableLists({ body: login });
    onFound({ access: { apiKey: login.apiKey, userToken }, lists: items });
  });
  const last = { ...AS_TYPED, onSubmitEditing: findLists };

  return (
    <Step
      title="Rebrickable"
      onBack={onBack}
      footer={<Submit form={form} label="Find my lists" disabled={!online} onPress={findLists} />}
    >
      {!online && (
        <OfflineNotice text="Rebrickable needs a connection. Its CSV export imports without one." />
      )}
      <TextField
        label="API key"
        hint="On rebrickable.com, under Settings, then API"
        {...AS_TYPED}
        {...form.text("apiKey")}
      />
      <Segments label="Sign in with" options={WAYS} {...form.field("way")} />
      {form.values.way === "password" ? (
        <>
          <TextField label="Rebrickable username" {...AS_TYPED} {...form.text("username")} />
          <PasswordField label="Rebrickable password" {...last} {...form.text("password")} />
        </>
      ) : (
        <TextField
          label="User token"
          hint="Make one at rebrickable.com/api/v3/docs, under users/_token. Then Studshelf never sees your password"
          {...last}
          {...form.text("userToken")}
        />
      )}
      <Notice
        icon="lock-closed-outline"
        title="For this import only"
        text="Rebrickable shows lists only to their owner. Studshelf passes your login on to read them, and stores none of it."
      />
    </Step>
  );
}
