import {
  BADGE_CODES,
  BADGES,
  type BadgeAward,
  type BadgeCode,
  localDay,
  type Tally,
} from "@studshelf/core";
import { gap } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Progress } from "@/components/Progress";
import { Springy } from "@/components/Springy";
import { Txt } from "@/components/Txt";
import { useSheets } from "@/components/use-sheets";
import { formatDay, formatNumber } from "@/format";
import { BadgeDisc } from "./BadgeDisc";

interface Props {
  awards: readonly BadgeAward[];
  /** With it, locked badges show too, with their progress. */
  tally?: Tally;
}

function BadgeCell({ code, awards, tally }: Props & { code: BadgeCode }): ReactElement | null {
  const { ask } = useSheets();
  const { name, goal, progress } = BADGES[code];
  const award = awards.find(({ badgeCode }) => badgeCode === code);
  if (!award && !tally) return null;

  const [have, need] = tally ? progress(tally) : [0, 0];
  const detail = award
    ? formatDay(localDay(award.earnedAt))
    : `${formatNumber(have)} of ${formatNumber(need)}`;
  const standing = `${award ? "Earned" : "Locked,"} ${detail}`;
  return (
    <Springy
      aria-label={`${name}. ${standing}`}
      onPress={() => ask({ title: name, text: `${goal}. ${standing}.`, answers: [] })}
      style={styles.cell}
    >
      <BadgeDisc code={code} locked={!award} />
      <Txt kind="label" tone={award ? "text" : "secondary"} center>
        {name}
      </Txt>
      <Txt kind="tiny" tone="faint" center>
        {detail}
      </Txt>
      {!award && <Progress share={have / need} />}
    </Springy>
  );
}

export function BadgeGrid(props: Props): ReactElement {
  return (
    <Card style={styles.grid}>
      {BADGE_CODES.map((code) => (
        <BadgeCell key={code} code={code} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: gap.lg,
    columnGap: 0,
    paddingHorizontal: gap.xs,
  },
  cell: { width: "33.3%", alignItems: "center", gap: 3, paddingHorizontal: 6 },
});
