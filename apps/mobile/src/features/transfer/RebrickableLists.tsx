import { type RebrickableAccess, type RebrickableList, STATUS_LABELS } from "@studshelf/core";
import {
  type ListDestination,
  type RoutedList,
  readRebrickable,
  type Sheet,
  suggestDestination,
} from "@studshelf/transfer";
import { type ReactElement, useState } from "react";
import { Blank } from "@/components/Blank";
import { RowCard } from "@/components/Card";
import { Submit } from "@/components/fields/Submit";
import { OfflineNotice } from "@/components/Notice";
import { Progress } from "@/components/Progress";
import { Row } from "@/components/Row";
import { Txt } from "@/components/Txt";
import { useSheets } from "@/components/use-sheets";
import { useOnline } from "@/device/services";
import { countOf, formatNumber, messageOf } from "@/format";
import { useStillHere } from "@/hooks/use-still-here";
import { useApi } from "../session/session-context";
import { Step } from "./Step";

const DESTINATION_LABELS: Record<ListDestination, string> = {
  ...STATUS_LABELS,
  wishlist: "Wishlist",
  skip: "Skip",
};

const DESTINATIONS = Object.entries(DESTINATION_LABELS).map(([value, label]) => ({
  value: value as ListDestination,
  label,
}));

export interface RebrickableAccount {
  access: RebrickableAccess;
  lists: RebrickableList[];
}

interface Props {
  account: RebrickableAccount;
  onRead(sheet: Sheet): void;
  onBack(): void;
}

export function RebrickableLists({ account, onRead, onBack }: Props): ReactElement {
  const [api, online, sheets, stillHere] = [useApi(), useOnline(), useSheets(), useStillHere()];
  const [lists, setLists] = useState(() =>
    account.lists.map((list) => ({ ...list, destination: suggestDestination(list) })),
  );
  const [setsRead, setSetsRead] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const isReading = setsRead !== undefined;
  const total = lists.reduce((sum, list) => sum + (list.destination === "skip" ? 0 : list.sets), 0);

  async function route(list: RoutedList): Promise<void> {
    const destination = await sheets.choose(
      list.name,
      DESTINATIONS,
      DESTINATION_LABELS[list.destination],
    );
    if (destination)
      setLists(lists.map((each) => (each === list ? { ...list, destination } : each)));
  }

  async function read(): Promise<void> {
    setFailure(undefined);
    setSetsRead(0);
    try {
      const sheet = await readRebrickable(
        lists,
        (listId, page) => {
          // All users share one call a second, so none is spent on someone who has left.
          if (!stillHere()) throw new Error("The import was left");
          return api.rebrickableSets({ body: { ...account.access, listId, page } });
        },
        setSetsRead,
      );
      if (stillHere()) onRead(sheet);
    } catch (error) {
      setFailure(`${messageOf(error)} Nothing was added.`);
    }
    setSetsRead(undefined);
  }

  if (lists.every(({ sets }) => sets === 0)) {
    return (
      <Step title="Your lists" onBack={onBack}>
        <Blank
          art="albums-outline"
          title="No sets found"
          text="This Rebrickable account has no sets in its lists. Go back to try another account or a file."
        />
      </Step>
    );
  }
  return (
    <Step
      title="Your lists"
      onBack={onBack}
      footer={
        <Submit
          form={{ failure, isSubmitting: isReading }}
          label={`Read ${countOf(total, "set")}`}
          disabled={!online || total === 0}
          onPress={read}
        />
      }
    >
      {!online && <OfflineNotice text="Reading your lists needs a connection." />}
      {isReading ? (
        <Blank
          art="cloud-download-outline"
          title="Reading your lists"
          text={`${formatNumber(setsRead)} of ${countOf(total, "set")}`}
        >
          <Progress label="Sets read" share={setsRead / total} />
        </Blank>
      ) : (
        <>
          <Txt tone="secondary">Tap a list to choose where its sets go.</Txt>
          <RowCard>
            {lists.map((list) => (
              <Row
                key={list.id}
                label={list.name}
                hint={countOf(list.sets, "set")}
                value={DESTINATION_LABELS[list.destination]}
                onPress={() => route(list)}
              />
            ))}
          </RowCard>
        </>
      )}
    </Step>
  );
}
