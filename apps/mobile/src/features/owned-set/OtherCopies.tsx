import { type OwnedSet, STATUS_LABELS, setKey } from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { RowCard } from "@/components/Card";
import { Row } from "@/components/Row";
import { countOf } from "@/format";
import { useStored } from "../shelf/shelf-context";

const MOST_SHOWN = 5;

/** The other entries of the same set, such as a copy that was split off. */
export function OtherCopies({ of }: { of: OwnedSet }): ReactElement {
  const key = setKey(of);
  const others = useStored("owned").filter(
    (set) => set.brandId === of.brandId && set !== of && setKey(set) === key,
  );
  return (
    <RowCard>
      {others.slice(0, MOST_SHOWN).map(({ id, quantity, status }) => (
        <Row
          key={id}
          icon="copy-outline"
          label={countOf(quantity, "more copy")}
          value={STATUS_LABELS[status]}
          onPress={() => router.replace(`/set/${id}`)}
        />
      ))}
    </RowCard>
  );
}
