import type { CatalogSet } from "@studshelf/core";
import type { ReactElement } from "react";
import { RowCard } from "@/components/Card";
import { Row } from "@/components/Row";
import { goBack } from "@/components/Screen";
import { useSheets } from "@/components/use-sheets";
import { useUser } from "../session/session-context";
import { useCurate } from "./queries";

const CONSEQUENCES = {
  photo: "The set shows a drawn cover again.",
  set: "Nobody can find it any more. Collectors keep their entries, with the name and piece count.",
};

export function WithdrawRows({ set }: { set: CatalogSet }): ReactElement | null {
  const curate = useCurate();
  const { confirm } = useSheets();
  if (!useUser().isCurator) return null;

  async function withdraw(what: "set" | "photo"): Promise<void> {
    if (
      !(await confirm({
        title: `Withdraw this ${what}?`,
        text: CONSEQUENCES[what],
        yes: "Withdraw",
      }))
    )
      return;
    await curate(
      (api) => api.withdraw({ params: { id: set.id }, body: { what } }),
      "Withdrawn from the catalog",
    );
    if (what === "set") goBack();
  }

  return (
    <RowCard>
      {set.imagePath && (
        <Row
          icon="image-outline"
          tone="danger"
          label="Withdraw the photo"
          onPress={() => withdraw("photo")}
        />
      )}
      <Row
        icon="remove-circle-outline"
        tone="danger"
        label="Withdraw the set"
        onPress={() => withdraw("set")}
      />
    </RowCard>
  );
}
