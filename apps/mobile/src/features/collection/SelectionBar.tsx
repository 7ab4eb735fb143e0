import {
  Failure,
  LIMITS,
  type OwnedFields,
  type OwnedSet,
  ownedFieldsSchema,
  STATUS_LABELS,
  tagSchema,
  tallyOf,
} from "@studshelf/core";
import { gap, palette } from "@studshelf/design";
import { changing, type Edit, removing } from "@studshelf/offline";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { layout } from "@/components/layout";
import { useSheets } from "@/components/use-sheets";
import { countOf } from "@/format";
import { optionsInUse, valuesInUse } from "../sets/in-use";
import { STATUS_OPTIONS } from "../sets/status";
import { useStored } from "../shelf/shelf-context";
import { useSave } from "../shelf/use-save";
import type { Selection } from "./use-selection";

export function SelectionBar({ sets, end }: Selection): ReactElement {
  const all = useStored("owned");
  const save = useSave();
  const { choose, confirm, prompt } = useSheets();
  const those = countOf(tallyOf(sets).sets, "set");

  const finish = (edits: Edit[], done: string): Promise<void> => save(edits, done).then(end);
  const changeAll = (
    fields: (set: OwnedSet) => Partial<OwnedFields>,
    done: string,
  ): Promise<void> =>
    finish(
      sets.map((set) => changing("owned", set, fields(set))),
      done,
    );

  // Nobody built all of these today, so the status comes without dates.
  async function setStatus(): Promise<void> {
    const status = await choose(`Status of ${those}`, STATUS_OPTIONS);
    if (status) await changeAll(() => ({ status }), `${those} moved to ${STATUS_LABELS[status]}`);
  }

  async function setLocation(): Promise<void> {
    const location = await prompt(`Location of ${those}`, {
      label: "Kept in",
      hint: "Leave it empty to clear the location",
      action: "Set location",
      schema: ownedFieldsSchema.shape.location,
      suggestions: valuesInUse(all, "location"),
    });
    if (location !== undefined) await changeAll(() => ({ location }), `Location set for ${those}`);
  }

  async function addTag(): Promise<void> {
    const tag = await prompt(`Tag ${those}`, {
      label: "Tag",
      action: "Add tag",
      schema: tagSchema,
      suggestions: valuesInUse(all, "tags"),
    });
    if (!tag) return;
    const tagged = (set: OwnedSet): Pick<OwnedSet, "tags"> => ({
      tags: [...new Set([...set.tags, tag])],
    });
    if (sets.some((set) => tagged(set).tags.length > LIMITS.tagsPerSet)) {
      throw new Failure("invalid", `One of these sets already has ${LIMITS.tagsPerSet} tags.`);
    }
    await changeAll(tagged, `${those} tagged “${tag}”`);
  }

  async function editTags(): Promise<void> {
    const removals = optionsInUse(sets, "tags", (tag) => `Remove “${tag}”`);
    const unwanted = removals.length
      ? await choose<string | null>("Tags", [{ value: null, label: "Add a tag" }, ...removals])
      : null;
    if (unwanted === null) await addTag();
    if (!unwanted) return;
    await changeAll(
      (set) => ({ tags: set.tags.filter((tag) => tag !== unwanted) }),
      `Tag “${unwanted}” removed`,
    );
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: `Delete ${those}?`,
      text: "They leave your collection on all your devices.",
      yes: "Delete",
    });
    if (sure)
      await finish(
        sets.map((set) => removing("owned", set)),
        `${those} deleted`,
      );
  }

  const actions = { Status: setStatus, Location: setLocation, Tags: editTags, Delete: remove };
  return (
    <View role="toolbar" style={styles.bar}>
      {Object.entries(actions).map(([label, action]) => (
        <Button
          key={label}
          look="pill"
          label={label}
          disabled={!sets.length}
          onPress={action}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.wrap,
    rowGap: gap.sm,
    padding: gap.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  action: { flexGrow: 1 },
});
