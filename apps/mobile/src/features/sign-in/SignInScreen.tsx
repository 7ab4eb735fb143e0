import { passwordLoginSchema } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Mark } from "@/components/BrickArt";
import { Button } from "@/components/Button";
import { Submit } from "@/components/fields/Submit";
import { useForm } from "@/components/fields/use-form";
import { layout } from "@/components/layout";
import { Notice, OfflineNotice } from "@/components/Notice";
import { Column, Frame } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useOnline } from "@/device/services";
import { useSession } from "../session/session-context";
import { EmailField, PasswordField } from "./fields";
import { ProviderButtons } from "./ProviderButtons";

export function SignInScreen(): ReactElement {
  const { api, begin, expired } = useSession();
  const online = useOnline();
  const form = useForm(passwordLoginSchema, { email: expired?.email ?? "", password: "" });
  const signIn = form.submit(async (body) => begin(await api.signIn({ body })));
  const open = (pathname: string) => (): void =>
    router.push({ pathname, params: { email: form.values.email } });

  return (
    <Frame>
      <Column contentContainerStyle={styles.column}>
        <View style={styles.brand}>
          <Mark size={96} />
          <Txt
            role="heading"
            aria-level={1}
            kind="wordmark"
            maxFontSizeMultiplier={1.3}
            style={styles.wordmark}
          >
            Studshelf
          </Txt>
          <Txt tone="secondary" center>
            Every set that you own, from every brand.
          </Txt>
        </View>
        {expired && (
          <Notice
            title="Please sign in again"
            text="Your session has ended. Edits that were waiting are kept, and sent once you are back."
          />
        )}
        {!online && <OfflineNotice text="Signing in needs a connection." />}
        <EmailField {...form.text("email")} />
        <PasswordField onSubmitEditing={signIn} {...form.text("password")} />
        <Submit form={form} label="Sign in" onPress={signIn} />
        <View style={styles.links}>
          <Button look="link" label="Forgot password?" onPress={open("/reset")} />
          <Button look="link" label="Sign in with a code" onPress={open("/code")} />
        </View>
        <Button label="Create an account" onPress={() => router.push("/sign-up")} />
        <ProviderButtons />
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: gap.xl, paddingTop: 48 },
  brand: { alignItems: "center", marginBottom: gap.md },
  wordmark: { marginTop: gap.md, fontSize: 34, lineHeight: 42 },
  links: { ...layout.wrap, justifyContent: "space-between", marginTop: -gap.sm },
});
