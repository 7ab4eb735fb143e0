import { displayNameSchema, type Sent } from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RowCard } from "@/components/Card";
import { CurrencyField } from "@/components/fields/CurrencyField";
import { layout } from "@/components/layout";
import { Row } from "@/components/Row";
import { Toggle } from "@/components/Toggle";
import { useAction } from "@/components/use-action";
import { useSheets } from "@/components/use-sheets";
import { usePhotoChoice } from "../photos/use-photo-choice";
import { useWaitingPhoto } from "../photos/use-waiting-photo";
import { useSession, useUser } from "../session/session-context";
import { useShelf } from "../shelf/shelf-context";

export function ProfileSettings(): ReactElement {
  const { api, update } = useSession();
  const [user, shelf] = [useUser(), useShelf()];
  const waitingAvatar = useWaitingPhoto("avatar", user.id);
  const { choosePhoto } = usePhotoChoice();
  const { prompt } = useSheets();

  const change = async (body: Sent<"updateAccount">["body"]): Promise<void> =>
    update(await api.updateAccount({ body }));
  const [changeCurrency] = useAction((currency: string) => change({ currency }));

  async function rename(): Promise<void> {
    await prompt("Your name", {
      label: "Display name",
      action: "Save",
      schema: displayNameSchema,
      initial: user.displayName,
      commit: (displayName) => change({ displayName }),
    });
  }

  async function changeAvatar(): Promise<void> {
    const photo = await choosePhoto(Boolean(waitingAvatar ?? user.avatarPath));
    if (photo) await shelf.attachPhoto("avatar", user.id, photo);
    if (photo !== null) return;
    await shelf.discardPhoto("avatar", user.id);
    if (user.avatarPath) await change({ avatarPath: null });
  }

  return (
    <>
      <RowCard>
        <Row icon="person-outline" label="Display name" value={user.displayName} onPress={rename} />
        <Row icon="camera-outline" label="Profile photo" onPress={changeAvatar} />
        <CurrencyField
          label="Default currency"
          value={user.currency}
          onChange={changeCurrency}
          trigger={(currency, open) => (
            <View style={layout.fill}>
              <Row icon="cash-outline" label="Default currency" value={currency} onPress={open} />
            </View>
          )}
        />
      </RowCard>
      <RowCard>
        <Toggle
          label="Public profile"
          hint="Others can find your name, photo, badges and counts"
          value={user.isPublic}
          onChange={(isPublic) => change({ isPublic })}
        />
        <Toggle
          label="Show my collection"
          hint="On a public profile. Prices, notes and your own photos never show."
          value={user.showCollection}
          onChange={(showCollection) => change({ showCollection })}
        />
        {user.isPublic && (
          <Row label="See it as others do" onPress={() => router.push(`/collector/${user.id}`)} />
        )}
      </RowCard>
    </>
  );
}
