import type { Profile } from "@studshelf/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Figure, Figures } from "@/components/Figure";
import { Heading } from "@/components/Heading";
import { LoadingRows } from "@/components/LoadingRows";
import { LongList } from "@/components/LongList";
import { layout } from "@/components/layout";
import { Remote } from "@/components/Remote";
import { Screen } from "@/components/Screen";
import { ShareLink } from "@/components/ShareLink";
import { Txt } from "@/components/Txt";
import { formatNumber } from "@/format";
import { BadgeGrid } from "../badges/BadgeGrid";
import { Avatar } from "../photos/Avatar";
import { SetRow } from "../sets/SetRow";
import { StatusTag } from "../sets/status";
import { useProfile, useShownSets } from "./queries";

function Summary({ profile }: { profile: Profile }): ReactElement {
  const { displayName, counts, badges, collection } = profile;
  return (
    <View style={[layout.gutter, layout.stack]}>
      <View style={layout.wideRow}>
        <Avatar of={profile} size={72} />
        <Txt role="heading" aria-level={2} kind="title" style={layout.fill}>
          {displayName}
        </Txt>
      </View>
      <Figures>
        <Figure label="Sets" value={formatNumber(counts.sets)} />
        <Figure label="Pieces" value={formatNumber(counts.pieces)} />
        <Figure label="Built" value={formatNumber(counts.built)} />
        <Figure label="Brands" value={formatNumber(counts.brands)} />
      </Figures>
      {badges.length > 0 && <BadgeGrid awards={badges} />}
      <Heading>Collection</Heading>
      {!collection?.items.length && (
        <Txt tone="secondary">
          {collection ? "No sets yet." : `${displayName} keeps the collection private.`}
        </Txt>
      )}
    </View>
  );
}

function ProfilePage({ profile }: { profile: Profile }): ReactElement {
  const { sets, rest, loadMore } = useShownSets(profile);
  return (
    <View style={[layout.fill, layout.bleed]}>
      <LongList
        data={sets}
        renderItem={({ item }) => (
          <SetRow set={item} trailing={<StatusTag status={item.status} />} />
        )}
        onEndReached={rest === "more" ? loadMore : undefined}
        ListHeaderComponent={<Summary profile={profile} />}
        ListFooterComponent={
          <View style={layout.gutter}>
            {rest === "more" && <LoadingRows />}
            {rest === "failed" && (
              <Button look="link" label="The rest didn't load. Try again" onPress={loadMore} />
            )}
          </View>
        }
      />
    </View>
  );
}

export function PublicProfileScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfile(id);
  return (
    <Screen
      fixed
      title="Collector"
      action={query.data && <ShareLink about={query.data.displayName} path={`/collector/${id}`} />}
    >
      <View style={[layout.fill, layout.gutter]}>
        <Remote query={query} offline="Profiles need a connection.">
          {(profile) => <ProfilePage profile={profile} />}
        </Remote>
      </View>
    </Screen>
  );
}
