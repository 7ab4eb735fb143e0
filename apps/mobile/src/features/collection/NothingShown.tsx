import { router } from "expo-router";
import type { ReactElement } from "react";
import { Blank } from "@/components/Blank";
import { Mark } from "@/components/BrickArt";
import { Button } from "@/components/Button";
import { OncePulled } from "../sync/OncePulled";
import type { Browsing } from "./use-browsing";

export function NothingShown({ all, query, filters, setFilters }: Browsing): ReactElement {
  const q = query.trim();
  if (!all.length && !q) {
    return (
      <OncePulled>
        <Blank
          art={<Mark size={132} />}
          title="No sets yet"
          text="Add your first set, or bring your whole list along from a file or Rebrickable."
        >
          <Button look="main" icon="add" label="Add" onPress={() => router.push("/add")} />
          <Button icon="download-outline" label="Import" onPress={() => router.push("/import")} />
        </Blank>
      </OncePulled>
    );
  }
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <Blank
      art="search-outline"
      title="No match"
      text={
        isFiltered
          ? "None of your sets fits, with these filters on."
          : "That is neither in your collection nor on your wishlist."
      }
    >
      {isFiltered && <Button label="Clear filters" onPress={() => setFilters({})} />}
      {q ? (
        <Button
          label="Search the catalog"
          onPress={() => router.push({ pathname: "/add", params: { q } })}
        />
      ) : null}
    </Blank>
  );
}
