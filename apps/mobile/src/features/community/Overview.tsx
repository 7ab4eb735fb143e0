import type { CommunityStats } from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, RowCard } from "@/components/Card";
import { Figure, Figures } from "@/components/Figure";
import { Heading } from "@/components/Heading";
import { layout } from "@/components/layout";
import { Progress } from "@/components/Progress";
import { Row } from "@/components/Row";
import { Txt } from "@/components/Txt";
import { countOf, formatNumber } from "@/format";
import { catalogPath } from "../catalog/links";
import { usePendingSubmissions } from "../curation/queries";
import { useUser } from "../session/session-context";
import { SetRow } from "../sets/SetRow";
import { useBrandName } from "../sets/use-brand-name";
import { useMySubmissions } from "../submissions/queries";

function Contributions(): ReactElement {
  const { isCurator } = useUser();
  const pending = useMySubmissions().data?.items.filter(
    ({ status }) => status === "pending",
  ).length;
  const toReview = usePendingSubmissions().data?.items.length;
  return (
    <RowCard>
      <Row
        icon="paper-plane-outline"
        label="My submissions"
        value={pending ? `${pending} pending` : ""}
        onPress={() => router.push("/submissions")}
      />
      {isCurator && (
        <Row
          icon="shield-checkmark-outline"
          label="Curator queue"
          value={toReview ? `${toReview} waiting` : ""}
          onPress={() => router.push("/curate")}
        />
      )}
    </RowCard>
  );
}

function BrandRanks({ topBrands }: CommunityStats): ReactElement {
  const brandName = useBrandName();
  return (
    <Card style={layout.stack}>
      {topBrands.map(({ brandId, sets }) => (
        <View key={brandId} accessible style={layout.tight}>
          <View style={layout.row}>
            <Txt style={layout.fill}>{brandName(brandId)}</Txt>
            <Txt kind="note" tone="secondary">
              {countOf(sets, "set")}
            </Txt>
          </View>
          <Progress share={sets / (topBrands[0]?.sets ?? sets)} />
        </View>
      ))}
    </Card>
  );
}

export function Overview({ stats }: { stats: CommunityStats }): ReactElement {
  return (
    <>
      <Figures>
        <Figure label="Collectors" value={formatNumber(stats.totalUsers)} />
        <Figure label="Sets tracked" value={formatNumber(stats.setsTracked)} />
      </Figures>
      <Contributions />
      <View>
        <Heading>Most-owned sets</Heading>
        {stats.mostOwned.map((set) => (
          <SetRow
            key={set.catalogSetId}
            bleed
            set={set}
            trailing={
              <Txt kind="note" tone="secondary">
                {countOf(set.owners, "owner")}
              </Txt>
            }
            onPress={() => router.push(catalogPath(set))}
          />
        ))}
        {!stats.mostOwned.length && (
          <Txt tone="secondary">Sets appear here once a few collectors own them.</Txt>
        )}
      </View>
      {stats.topBrands.length > 0 && (
        <>
          <Heading>Top brands</Heading>
          <BrandRanks {...stats} />
        </>
      )}
    </>
  );
}
