import { statsOf } from "@studshelf/core";
import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { Column } from "@/components/Screen";
import { BadgeGrid } from "../badges/BadgeGrid";
import { useUser } from "../session/session-context";
import { useStored, useStoredInView } from "../shelf/shelf-context";
import { TabScreen } from "../shell/TabScreen";
import { OncePulled } from "../sync/OncePulled";
import { useRefresh } from "../sync/use-refresh";
import { BrandPie } from "./BrandPie";
import { TopBrands, useAllBrands } from "./Brands";
import { Months } from "./Months";
import { StatusBars } from "./StatusBars";
import { Totals } from "./Totals";

export function StatsScreen(): ReactElement {
  const [owned, badges, refresh] = [useStoredInView("owned"), useStored("badges"), useRefresh()];
  const { currency } = useUser();
  const stats = useMemo(() => statsOf(owned, currency), [owned, currency]);
  const showAllBrands = useAllBrands(stats);

  return (
    <TabScreen title="Stats">
      <Column refreshControl={refresh}>
        <Totals stats={stats} />
        {owned.length ? (
          <>
            <BrandPie stats={stats} onShowRest={showAllBrands} />
            <StatusBars tally={stats.tally} />
          </>
        ) : (
          <OncePulled>
            <Blank
              art="pie-chart-outline"
              title="Nothing to chart yet"
              text="Your brands, builds and spending appear with your first set."
            >
              <Button look="main" label="Add a set" onPress={() => router.push("/add")} />
            </Blank>
          </OncePulled>
        )}
        <Heading>Badges</Heading>
        <BadgeGrid awards={badges} tally={stats.tally} />
        {owned.length > 0 && (
          <>
            <Heading>By brand</Heading>
            <TopBrands stats={stats} />
            <Heading>By month</Heading>
            <Months stats={stats} />
          </>
        )}
      </Column>
    </TabScreen>
  );
}
