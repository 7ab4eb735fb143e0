import { contract } from "@studshelf/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Submit } from "@/components/fields/Submit";
import { TextField } from "@/components/fields/TextField";
import { useForm } from "@/components/fields/use-form";
import { useLeaveGuard } from "@/components/fields/use-leave-guard";
import { OfflineNotice } from "@/components/Notice";
import { goBack, Screen } from "@/components/Screen";
import { useToast } from "@/components/toast-context";
import { useOnline } from "@/device/services";
import { useApi } from "../session/session-context";

export function FeedbackScreen(): ReactElement {
  const [api, toast, online] = [useApi(), useToast(), useOnline()];
  const form = useForm(contract.sendFeedback.body, { text: "" });
  const leave = useLeaveGuard(form.isDirty);
  const send = form.submit(async (body) => {
    await api.sendFeedback({ body });
    toast({ text: "Sent. Thank you!" });
    leave(goBack);
  });

  return (
    <Screen
      title="Feedback"
      footer={<Submit form={form} label="Send" disabled={!online} onPress={send} />}
    >
      {!online && <OfflineNotice text="Sending feedback needs a connection." />}
      <TextField
        label="Your idea or problem"
        hint="It reaches us with your name and e-mail address"
        multiline
        style={styles.roomy}
        {...form.text("text")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ roomy: { minHeight: 180 } });
