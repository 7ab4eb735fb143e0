import type { CatalogSet, SetIdentity } from "@studshelf/core";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { usePickedSets } from "../catalog/queries";
import { useUser } from "../session/session-context";
import type { NewEntryParams, Origin } from "./opening";

interface NewEntry {
  origin: Origin;
  catalog: CatalogSet | null;
  basics: SetIdentity & { id: string; name: string; currency: string; addedAt: string };
}

/** What the route tells of a set or a wish that is about to be added. */
export function useNewEntry(): NewEntry {
  const { brandId = "", setNumber = "", origin = "hand" } = useLocalSearchParams<NewEntryParams>();
  const { currency } = useUser();
  const { recall } = usePickedSets();
  const [entry] = useState(() => ({
    origin,
    catalog: (origin === "catalog" && recall({ brandId, setNumber })) || null,
    basics: {
      id: randomUUID(),
      brandId,
      setNumber,
      name: "",
      currency,
      addedAt: new Date().toISOString(),
    },
  }));
  return entry;
}
