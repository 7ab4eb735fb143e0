import { PRIORITY_LABELS, type Priority, setTitle, type Wish } from "@studshelf/core";
import { gap, type Tone } from "@studshelf/design";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { layout } from "@/components/layout";
import { Springy } from "@/components/Springy";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { formatMoney } from "@/format";
import { SetLine } from "../sets/SetLine";
import { useHolding } from "../sets/use-holding";
import { RetirementLine } from "./RetirementLine";

const PRIORITY_TONES: Record<Priority, Tone> = { 1: "accent", 2: "info", 3: "secondary" };

export const WishCard = memo(function WishCard({
  wish,
  today,
}: {
  wish: Wish;
  today: string;
}): ReactElement {
  const { id, priority, targetPrice: amount, currency } = wish;
  const { copies } = useHolding(wish);
  return (
    <Card style={styles.card}>
      <Springy onPress={() => router.push(`/wish/${id}`)}>
        <SetLine set={wish}>
          <RetirementLine wish={wish} today={today} />
          {copies > 0 && (
            <Txt kind="note" tone="success">
              Already owned ×{copies}
            </Txt>
          )}
        </SetLine>
      </Springy>
      <View style={layout.wideRow}>
        <Tag label={PRIORITY_LABELS[priority]} tone={PRIORITY_TONES[priority]} />
        <Txt tone="secondary" style={layout.fill}>
          {amount ? (
            <>
              Target <Txt kind="strong">{formatMoney({ amount, currency })}</Txt>
            </>
          ) : (
            "No target price"
          )}
        </Txt>
        <Button
          look="pill"
          icon="checkmark"
          label="Got it"
          spoken={`Got it: ${setTitle(wish)}`}
          onPress={() => router.push(`/set/new?wishId=${id}`)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginHorizontal: gap.lg, marginBottom: 10 } });
