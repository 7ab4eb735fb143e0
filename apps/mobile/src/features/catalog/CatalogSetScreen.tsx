import type { CatalogSet } from "@studshelf/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { RowCard } from "@/components/Card";
import { Figures } from "@/components/Figure";
import { layout } from "@/components/layout";
import { Remote } from "@/components/Remote";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ShareLink } from "@/components/ShareLink";
import { WithdrawRows } from "../curation/WithdrawRows";
import { useOpenForm } from "../entry-form/opening";
import { HoldingNotice } from "../sets/Holding";
import { SetHero } from "../sets/SetLine";
import { openSubmission } from "../submissions/opening";
import { CatalogFacts, ValueFigure } from "./CatalogFacts";
import { catalogPath } from "./links";
import { useCatalogSet } from "./queries";

function AddButtons({ set }: { set: CatalogSet }): ReactElement {
  const [toWishlist, toCollection] = [useOpenForm("wishlist"), useOpenForm("owned")];
  return (
    <View style={layout.row}>
      <Button label="Add to wishlist" onPress={() => toWishlist.withSet(set)} style={layout.fill} />
      <Button
        look="main"
        label="Add to collection"
        onPress={() => toCollection.withSet(set)}
        style={layout.fill}
      />
    </View>
  );
}

export function CatalogSetScreen(): ReactElement {
  const { brand, number } = useLocalSearchParams<{ brand: string; number: string }>();
  const query = useCatalogSet({ brandId: brand, setNumber: number });
  const found = query.data;
  return (
    <Screen
      title="Catalog"
      action={found && <ShareLink about={found.name} path={catalogPath(found)} />}
      footer={found && <AddButtons set={found} />}
    >
      <Remote query={query} offline="The catalog needs a connection.">
        {(set) => (
          <>
            <SetHero set={set} />
            <HoldingNotice set={set} />
            {set.estValue && (
              <Figures>
                <ValueFigure facts={set} />
              </Figures>
            )}
            <CatalogFacts facts={set} />
            <RowCard>
              <Row
                icon="create-outline"
                label="Suggest a correction"
                onPress={() => openSubmission("correction", set)}
              />
            </RowCard>
            <WithdrawRows set={set} />
          </>
        )}
      </Remote>
    </Screen>
  );
}
