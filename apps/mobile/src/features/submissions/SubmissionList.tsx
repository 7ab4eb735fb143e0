import type { Submission } from "@studshelf/core";
import { gap } from "@studshelf/design";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { LongList } from "@/components/LongList";
import { layout } from "@/components/layout";
import { Remote } from "@/components/Remote";
import { useRefresh } from "../sync/use-refresh";
import { proposedSet } from "./SubmissionLine";

interface Props {
  query: UseQueryResult<{ items: Submission[] }>;
  empty: ReactElement;
  children(submission: Submission): ReactNode;
}

/** A card for each submission. */
export function SubmissionList({ query, empty, children }: Props): ReactElement {
  const refresh = useRefresh();
  return (
    <View style={[layout.fill, layout.gutter]}>
      <Remote query={query} offline="Submissions need a connection.">
        {({ items }) => (
          <LongList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Card
                key={item.id}
                role="group"
                aria-label={proposedSet(item).name}
                style={styles.card}
              >
                {children(item)}
              </Card>
            )}
            ListEmptyComponent={empty}
            refreshControl={refresh}
            showsVerticalScrollIndicator={false}
          />
        )}
      </Remote>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: gap.md, marginBottom: gap.md } });
