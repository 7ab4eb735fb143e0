import { RETIRING_WINDOW_DAYS } from "@studshelf/core";
import { corner, palette } from "@studshelf/design";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "@/components/Blank";
import { LongList } from "@/components/LongList";
import { RoundButton } from "@/components/RoundButton";
import { Screen } from "@/components/Screen";
import { useAction } from "@/components/use-action";
import { useToday } from "@/hooks/use-today";
import { SetRow } from "../sets/SetRow";
import { useShelf } from "../shelf/shelf-context";
import { useRefresh } from "../sync/use-refresh";
import { RetirementLine } from "./RetirementLine";
import { useAlerts } from "./use-alerts";

export function AlertsScreen(): ReactElement {
  const [shelf, alerts, today, refresh] = [useShelf(), useAlerts(), useToday(), useRefresh()];
  const unread = alerts.flatMap(({ wish, read }) => (read ? [] : wish.id));
  const [open] = useAction((wishId: string) => {
    router.push(`/wish/${wishId}`);
    return shelf.readAlerts([wishId]);
  });

  return (
    <Screen
      fixed
      title="Alerts"
      action={
        unread.length > 0 && (
          <RoundButton
            label="Mark all as read"
            icon="checkmark-done"
            onPress={() => shelf.readAlerts(unread)}
          />
        )
      }
    >
      <LongList
        data={alerts}
        keyExtractor={({ wish }) => wish.id}
        renderItem={({ item: { wish, read } }) => (
          <SetRow
            set={wish}
            trailing={!read && <View role="img" aria-label="Unread" style={styles.dot} />}
            onPress={() => open(wish.id)}
          >
            <RetirementLine wish={wish} today={today} />
          </SetRow>
        )}
        ListEmptyComponent={
          <Blank
            art="notifications-outline"
            title="No alerts"
            text={`A wish shows up here when it is expected to retire within ${RETIRING_WINDOW_DAYS} days.`}
          />
        }
        refreshControl={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: corner.pill, backgroundColor: palette.ember },
});
