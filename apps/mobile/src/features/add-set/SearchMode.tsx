import { SHORTEST_SEARCH } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Chip, ChipLine } from "@/components/Chip";
import { SearchField } from "@/components/fields/SearchField";
import { LongList } from "@/components/LongList";
import { layout } from "@/components/layout";
import { Remote } from "@/components/Remote";
import { useOnline } from "@/device/services";
import { useSettled } from "@/hooks/use-settled";
import { useCatalogSearch } from "../catalog/queries";
import type { FormOpener } from "../entry-form/opening";
import { BrandField } from "../sets/BrandField";
import { HoldingTags } from "../sets/Holding";
import { SetRow } from "../sets/SetRow";
import { useStored } from "../shelf/shelf-context";

export interface BrandChoice {
  value: string;
  onChange(brandId: string): void;
}

function BrandChips({ value, onChange }: BrandChoice): ReactElement {
  const featured = useStored("brands").filter((brand) => brand.isFeatured);
  const isOther = !featured.some(({ id }) => id === value);
  return (
    <ChipLine>
      {featured.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          on={id === value}
          onPress={() => onChange(id === value ? "" : id)}
        />
      ))}
      <BrandField
        none="All brands"
        value={isOther ? value : ""}
        onChange={onChange}
        trigger={(label, open) => (
          <Chip
            label={label}
            spoken={`Brand: ${label}`}
            icon="chevron-down"
            on={isOther}
            onPress={open}
          />
        )}
      />
    </ChipLine>
  );
}

export function SearchMode({
  brand,
  initial,
  open,
}: {
  brand: BrandChoice;
  initial: string;
  open: FormOpener;
}): ReactElement {
  const online = useOnline();
  const [typed, setTyped] = useState(initial);
  const q = useSettled(typed.trim());
  const search = useCatalogSearch(q, brand.value);
  const isAsking = q.length >= SHORTEST_SEARCH;

  const noResults =
    isAsking || !online ? (
      <Remote
        query={search}
        offline="Catalog search needs a connection. You can still enter a set by hand."
      >
        {() => (
          <Blank
            art="search-outline"
            title="No sets found"
            text="Try fewer words, or enter the set by hand."
          >
            {Boolean(brand.value) && (
              <Button label="Search all brands" onPress={() => brand.onChange("")} />
            )}
          </Blank>
        )}
      </Remote>
    ) : (
      <Blank
        art="search-outline"
        title="Find your set"
        text={`Type at least ${SHORTEST_SEARCH} characters of its name or number.`}
      />
    );

  return (
    <>
      <View style={styles.inset}>
        <SearchField
          autoFocus={!initial}
          label="Search the catalog"
          value={typed}
          onChange={setTyped}
        />
      </View>
      <BrandChips {...brand} />
      <LongList
        data={online && isAsking && !search.error ? search.data?.items : []}
        keyExtractor={(set) => set.id}
        renderItem={({ item }) => (
          <SetRow
            set={item}
            trailing={<HoldingTags set={item} />}
            onPress={() => open.withSet(item)}
          />
        )}
        ListEmptyComponent={<View style={styles.inset}>{noResults}</View>}
        view={`${brand.value}/${q}`}
      />
    </>
  );
}

const styles = StyleSheet.create({ inset: { ...layout.gutter, paddingVertical: gap.xs } });
