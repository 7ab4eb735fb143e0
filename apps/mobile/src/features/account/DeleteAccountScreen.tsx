import { router } from "expo-router";
import type { ReactElement } from "react";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { OfflineNotice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useToast } from "@/components/toast-context";
import { useSheets } from "@/components/use-sheets";
import { useOnline } from "@/device/services";
import { useApi } from "../session/session-context";
import { useLeaveDevice } from "./use-leave-device";

export function DeleteAccountScreen(): ReactElement {
  const [api, toast, online, leaveDevice] = [useApi(), useToast(), useOnline(), useLeaveDevice()];
  const { confirm } = useSheets();

  async function deleteAccount(): Promise<void> {
    if (
      !(await confirm({
        title: "Delete your account?",
        text: "This cannot be undone.",
        yes: "Delete for good",
      }))
    )
      return;
    await api.deleteAccount();
    await leaveDevice();
    toast({ text: "Your account has been deleted" });
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          look="danger"
          label="Delete my account"
          disabled={!online}
          onPress={deleteAccount}
        />
      }
    >
      {!online && <OfflineNotice text="Deleting your account needs a connection." />}
      <Blank
        art="archive-outline"
        title="Take your collection with you"
        text="Deleting hides your profile and signs you out everywhere at once. Your sets, wishes and photos are removed within 30 days. What you contributed to the catalog stays, without your name."
      >
        <Button look="main" label="Export first" onPress={() => router.push("/export")} />
      </Blank>
    </Screen>
  );
}
