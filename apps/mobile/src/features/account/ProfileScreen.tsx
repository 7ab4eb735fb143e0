import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RowCard } from "@/components/Card";
import { layout } from "@/components/layout";
import { OfflineNotice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useSheets } from "@/components/use-sheets";
import { useOnline } from "@/device/services";
import { OwnAvatar } from "../photos/Avatar";
import { useApi, useUser } from "../session/session-context";
import { useUnsent } from "../sync/use-unsent";
import { ProfileSettings } from "./ProfileSettings";
import { useLeaveDevice } from "./use-leave-device";

const open = (path: string) => (): void => router.push(path);

export function ProfileScreen(): ReactElement {
  const [user, api, online, leaveDevice] = [useUser(), useApi(), useOnline(), useLeaveDevice()];
  const { summary } = useUnsent();
  const { confirm } = useSheets();

  async function signOut(): Promise<void> {
    const question = summary
      ? {
          title: "Not everything has been sent",
          text: `${summary}. Signing out erases them from this phone for good.`,
          yes: "Sign out and erase",
        }
      : {
          title: "Sign out?",
          text: "Your collection is safe on the server, and leaves this phone.",
          yes: "Sign out",
        };
    if (!(await confirm(question))) return;
    await leaveDevice();
    // Offline, the session runs out by itself: nobody holds its token any more.
    api.signOut().catch(() => {});
  }

  return (
    <Screen title="Profile">
      <View style={layout.wideRow}>
        <OwnAvatar size={72} />
        <View style={layout.fill}>
          <Txt kind="title">{user.displayName}</Txt>
          {user.email && <Txt tone="secondary">{user.email}</Txt>}
        </View>
      </View>
      {!online && <OfflineNotice text="Changing your profile needs a connection." />}
      <ProfileSettings />
      <RowCard>
        <Row icon="sync-outline" label="Sync" hint={summary} onPress={open("/sync")} />
        <Row icon="download-outline" label="Import" onPress={open("/import")} />
        <Row icon="share-outline" label="Export" onPress={open("/export")} />
        <Row icon="chatbubble-outline" label="Send feedback" onPress={open("/feedback")} />
        {user.isCurator && (
          <Row icon="shield-checkmark-outline" label="Curator queue" onPress={open("/curate")} />
        )}
      </RowCard>
      <RowCard>
        <Row icon="log-out-outline" label="Sign out" trailing={false} onPress={signOut} />
        <Row
          icon="trash-outline"
          tone="danger"
          label="Delete account"
          onPress={open("/delete-account")}
        />
      </RowCard>
      <Txt kind="note" tone="faint" center>
        LEGO facts come from Rebrickable and Brickset, and others from the makers' shops and
        collectors. Studshelf belongs to no brick maker.
      </Txt>
    </Screen>
  );
}
