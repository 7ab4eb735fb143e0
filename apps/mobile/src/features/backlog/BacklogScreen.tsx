import { tallyOf } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { router } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Figure, Figures } from "@/components/Figure";
import { Heading } from "@/components/Heading";
import { LongList } from "@/components/LongList";
import { layout } from "@/components/layout";
import { countOf, formatNumber } from "@/format";
import { filterSets, sortSets } from "../collection/browse";
import { SetRow } from "../sets/SetRow";
import { useStoredInView } from "../shelf/shelf-context";
import { TabScreen } from "../shell/TabScreen";
import { OncePulled } from "../sync/OncePulled";
import { useRefresh } from "../sync/use-refresh";
import { BuildingNow } from "./BuildingNow";
import { fittingSets, type Mood, Narrowing } from "./Narrowing";
import { Spinner } from "./Spinner";

function NothingWaiting(): ReactElement {
  return (
    <OncePulled>
      <Blank
        art="layers-outline"
        title="Nothing waiting"
        text="Sets that you have yet to build gather here. With two different ones, the wheel picks your next build."
      >
        <Button look="main" label="Add a set" onPress={() => router.push("/add")} />
        <Button label="Spin" disabled onPress={() => {}} />
      </Blank>
    </OncePulled>
  );
}

export function BacklogScreen(): ReactElement {
  const owned = useStoredInView("owned");
  const refresh = useRefresh();
  const [mood, setMood] = useState<Mood>({});
  const backlog = useMemo(
    () => sortSets(filterSets(owned, { status: "backlog" }), { by: "added", descending: true }),
    [owned],
  );
  const building = useMemo(() => filterSets(owned, { status: "in_progress" }), [owned]);
  const fitting = useMemo(() => fittingSets(backlog, mood), [backlog, mood]);
  const { sets, pieces } = useMemo(() => tallyOf(backlog), [backlog]);
  const isNarrowed = fitting.length < backlog.length;

  const header = (
    <View style={styles.header}>
      <Figures>
        <Figure label="Waiting" value={countOf(sets, "set")} />
        <Figure label="Pieces" value={formatNumber(pieces)} />
      </Figures>
      {sets > 0 && (
        <>
          <Narrowing sets={backlog} mood={mood} onChange={setMood} />
          <Spinner options={fitting} isNarrowed={isNarrowed} />
        </>
      )}
      <BuildingNow sets={building} />
      {fitting.length > 0 && (
        <Heading>{isNarrowed ? "Sets that fit" : "Waiting to be built"}</Heading>
      )}
    </View>
  );

  return (
    <TabScreen title="Backlog">
      <LongList
        data={fitting}
        keyExtractor={(set) => set.id}
        renderItem={({ item }) => (
          <SetRow set={item} onPress={() => router.push(`/set/${item.id}`)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={sets ? null : NothingWaiting}
        refreshControl={refresh}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { ...layout.gutter, gap: gap.sm } });
