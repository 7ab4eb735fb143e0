import { type Collector, SHORTEST_SEARCH } from "@studshelf/core";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Blank } from "@/components/Blank";
import { RowCard } from "@/components/Card";
import { SearchField } from "@/components/fields/SearchField";
import { Remote } from "@/components/Remote";
import { Row } from "@/components/Row";
import { Column } from "@/components/Screen";
import { useSettled } from "@/hooks/use-settled";
import { Avatar } from "../photos/Avatar";
import { TabScreen } from "../shell/TabScreen";
import { useRefresh } from "../sync/use-refresh";
import { Overview } from "./Overview";
import { useCommunityStats, useProfileSearch } from "./queries";

const OFFLINE = "The community needs a connection. Your own sets work without one.";

function Collectors({ found }: { found: Collector[] }): ReactElement {
  if (!found.length)
    return (
      <Blank
        art="people-outline"
        title="No collector found"
        text="Check the spelling. Private profiles never appear here."
      />
    );
  return (
    <RowCard>
      {found.map((collector) => (
        <Row
          key={collector.id}
          label={collector.displayName}
          leading={<Avatar of={collector} size={40} />}
          onPress={() => router.push(`/collector/${collector.id}`)}
        />
      ))}
    </RowCard>
  );
}

export function CommunityScreen(): ReactElement {
  const [typed, setTyped] = useState("");
  const name = useSettled(typed.trim());
  const [stats, search, refresh] = [useCommunityStats(), useProfileSearch(name), useRefresh()];
  return (
    <TabScreen title="Community">
      <Column refreshControl={refresh}>
        <SearchField label="Find a collector" value={typed} onChange={setTyped} />
        {name.length >= SHORTEST_SEARCH ? (
          <Remote query={search} offline={OFFLINE}>
            {({ items }) => <Collectors found={items} />}
          </Remote>
        ) : (
          <Remote query={stats} offline={OFFLINE}>
            {(data) => <Overview stats={data} />}
          </Remote>
        )}
      </Column>
    </TabScreen>
  );
}
