import { RETIRING_WINDOW_DAYS, type Wish } from "@studshelf/core";
import { router } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { Blank } from "@/components/Blank";
import { LongList } from "@/components/LongList";
import { layout } from "@/components/layout";
import { Notice } from "@/components/Notice";
import { QuietButton } from "@/components/QuietButton";
import { Txt } from "@/components/Txt";
import { useSheets } from "@/components/use-sheets";
import { useServices } from "@/device/services";
import { countOf } from "@/format";
import { useToday } from "@/hooks/use-today";
import { useBrandName } from "../sets/use-brand-name";
import { useStored } from "../shelf/shelf-context";
import { TabScreen } from "../shell/TabScreen";
import { OncePulled } from "../sync/OncePulled";
import { useRefresh } from "../sync/use-refresh";
import { sortWishes, WISH_ORDERS, type WishOrder } from "./order";
import { useAlerts } from "./use-alerts";
import { WishCard } from "./WishCard";

function RetiringBanner(): ReactElement | null {
  const count = useAlerts().length;
  if (!count) return null;
  const text = `${countOf(count, "set")} may leave the shops within ${RETIRING_WINDOW_DAYS} days`;
  return (
    <Notice
      tone="ember"
      icon="hourglass-outline"
      title="Retiring soon"
      text={text}
      onPress={() => router.push("/alerts")}
    />
  );
}

function ShareWishes({ wishes }: { wishes: Wish[] }): ReactElement {
  const { documents } = useServices();
  const brandName = useBrandName();
  const line = ({ brandId, setNumber, name }: Wish): string =>
    `• ${brandName(brandId)} ${setNumber} ${name}`.trim();
  return (
    <QuietButton
      label="Share"
      spoken="Share the wishlist"
      icon="share-outline"
      onPress={() => documents.shareText(["My wishlist", ...wishes.map(line)].join("\n"))}
    />
  );
}

export function WishlistScreen(): ReactElement {
  const [stored, today, refresh] = [useStored("wishlist"), useToday(), useRefresh()];
  const { choose } = useSheets();
  const [order, setOrder] = useState<WishOrder>("Priority");
  const wishes = useMemo(() => sortWishes(stored, order, today), [stored, order, today]);

  async function chooseOrder(): Promise<void> {
    const options = WISH_ORDERS.map((value) => ({ value, label: value }));
    setOrder((await choose("Sort by", options, order)) ?? order);
  }

  const header = (
    <View style={layout.gutter}>
      <RetiringBanner />
      <View style={layout.wideRow}>
        <Txt kind="note" tone="secondary" style={layout.fill}>
          {countOf(wishes.length, "wish")}
        </Txt>
        <ShareWishes wishes={wishes} />
        <QuietButton
          label={order}
          spoken={`Sort: ${order}`}
          icon="chevron-down"
          onPress={chooseOrder}
        />
      </View>
    </View>
  );

  return (
    <TabScreen title="Wishlist">
      <LongList
        data={wishes}
        keyExtractor={(wish) => wish.id}
        renderItem={({ item }) => <WishCard wish={item} today={today} />}
        ListHeaderComponent={wishes.length ? header : null}
        ListEmptyComponent={
          <OncePulled>
            <Blank
              art="heart-outline"
              title="No wishes yet"
              text="Tap + to add a set that you are hunting for. The bell warns you before it retires."
            />
          </OncePulled>
        }
        refreshControl={refresh}
        contentContainerStyle={layout.underButton}
      />
      <AddButton label="Add wish" onPress={() => router.push("/add?list=wishlist")} />
    </TabScreen>
  );
}
