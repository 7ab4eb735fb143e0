import { type Entry, tallyOf } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { SearchField } from "@/components/fields/SearchField";
import { LongList } from "@/components/LongList";
import { layout } from "@/components/layout";
import { RoundButton } from "@/components/RoundButton";
import { countOf } from "@/format";
import { useStored } from "../shelf/shelf-context";
import { TabScreen } from "../shell/TabScreen";
import { useRefresh } from "../sync/use-refresh";
import { FilterBar } from "./FilterBar";
import { NothingShown } from "./NothingShown";
import { OwnedRow, WantedRow } from "./rows";
import { SelectionBar } from "./SelectionBar";
import { SummaryLine } from "./SummaryLine";
import { useBrowsing } from "./use-browsing";
import { useSelection } from "./use-selection";

export function CollectionScreen(): ReactElement {
  const browsing = useBrowsing();
  const { all, shown, wishes, query, filters, order } = browsing;
  const selection = useSelection(shown);
  const refresh = useRefresh();
  const isEmpty = useStored("hasPulled") && !all.length;
  const total = useMemo(() => tallyOf(all).sets, [all]);
  const rows = useMemo((): Entry[] => [...shown, ...wishes], [shown, wishes]);

  return (
    <TabScreen>
      <View style={styles.search}>
        <SearchField
          label="Search your sets"
          placeholder={total ? `Search ${countOf(total, "set")}` : "Search"}
          value={query}
          onChange={browsing.setQuery}
          after={
            <RoundButton
              bare
              label="Identify from a photo"
              icon="camera-outline"
              onPress={() => router.push("/add?mode=identify")}
            />
          }
        />
      </View>
      {all.length > 0 && (
        <>
          <FilterBar {...browsing} />
          <SummaryLine browsing={browsing} selection={selection} />
        </>
      )}
      <LongList
        data={rows}
        view={JSON.stringify([query, filters, order])}
        keyExtractor={(entry) => ("status" in entry ? entry.id : `wish-${entry.id}`)}
        getItemType={(entry) => ("status" in entry ? "owned" : "wish")}
        renderItem={({ item }) =>
          "status" in item ? (
            <OwnedRow set={item} selected={selection.ids?.has(item.id)} toggle={selection.toggle} />
          ) : (
            <WantedRow wish={item} />
          )
        }
        ListEmptyComponent={<NothingShown {...browsing} />}
        refreshControl={refresh}
        contentContainerStyle={layout.underButton}
      />
      {selection.ids && <SelectionBar {...selection} />}
      {!selection.ids && !isEmpty && (
        <AddButton label="Add set" onPress={() => router.push("/add")} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { ...layout.gutter, paddingBottom: gap.sm } });
