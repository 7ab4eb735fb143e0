import { daysBetween, type OwnedSet } from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { Tag } from "@/components/Tag";
import { formatNumber } from "@/format";
import { useToday } from "@/hooks/use-today";
import { collectionWith } from "../collection/opening";
import { SetRow } from "../sets/SetRow";

const MOST_SHOWN = 3;

export function BuildingNow({ sets }: { sets: readonly OwnedSet[] }): ReactElement | null {
  const today = useToday();
  if (!sets.length) return null;
  const latestFirst = [...sets].sort((a, b) =>
    (a.startedOn ?? "") < (b.startedOn ?? "") ? 1 : -1,
  );
  const progress = ({ startedOn }: OwnedSet): string =>
    startedOn && startedOn <= today
      ? `Day ${formatNumber(daysBetween(startedOn, today) + 1)}`
      : "In progress";
  return (
    <View>
      <Heading>Building now</Heading>
      {latestFirst.slice(0, MOST_SHOWN).map((set) => (
        <SetRow
          key={set.id}
          bleed
          set={set}
          trailing={<Tag label={progress(set)} tone="info" />}
          onPress={() => router.push(`/set/${set.id}`)}
        />
      ))}
      {sets.length > MOST_SHOWN && (
        <Button
          look="link"
          label="Show all in progress"
          onPress={() => router.navigate(collectionWith({ status: "in_progress" }))}
        />
      )}
    </View>
  );
}
