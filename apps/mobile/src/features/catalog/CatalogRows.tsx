import type { Entry } from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { RowCard } from "@/components/Card";
import { Row } from "@/components/Row";
import { openSubmission } from "../submissions/opening";
import { catalogPath } from "./links";

/** The ways from one's own set or wish to the catalog. */
export function CatalogRows({ entry }: { entry: Entry }): ReactElement {
  const { catalog } = entry;
  return (
    <RowCard>
      {catalog && (
        <Row
          icon="book-outline"
          label="View in the catalog"
          onPress={() => router.push(catalogPath(entry))}
        />
      )}
      <Row
        icon="paper-plane-outline"
        label={catalog ? "Suggest a correction" : "Submit to catalog"}
        onPress={() => openSubmission(catalog ? "correction" : "new", entry)}
      />
    </RowCard>
  );
}
