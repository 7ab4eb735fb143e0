import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { DateField } from "@/components/fields/DateField";
import { Suggestions, TextField } from "@/components/fields/TextField";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { PhotoField } from "../photos/PhotoField";
import { valuesInUse } from "../sets/in-use";
import { useStored } from "../shelf/shelf-context";
import { type SetForm, splitTags } from "./form-values";

const CHECKED_HERE = ["location", "tags", "startedOn", "builtOn"] as const;

function Details({ form }: { form: SetForm }): ReactElement {
  const owned = useStored("owned");
  const inUse = useMemo(
    () => ({ locations: valuesInUse(owned, "location"), tags: valuesInUse(owned, "tags") }),
    [owned],
  );
  const tags = form.text("tags");
  const last = tags.value.split(",").at(-1)?.trim() ?? "";
  const typing = inUse.tags.includes(last) ? "" : last;
  const finished = splitTags(tags.value).filter((tag) => tag !== typing);
  return (
    <>
      <PhotoField hint="Shown in place of the cover. Only you see it." {...form.field("photo")} />
      <TextField
        label="Kept in"
        placeholder="Attic, box 4"
        suggestions={inUse.locations}
        {...form.text("location")}
      />
      <View>
        <TextField label="Tags" hint="Put commas between tags" autoCapitalize="none" {...tags} />
        <Suggestions
          among={inUse.tags.filter((tag) => !finished.includes(tag))}
          typed={typing}
          onPick={(tag) => tags.onChange([...finished, tag, ""].join(", "))}
        />
      </View>
      <DateField label="Started on" {...form.field("startedOn")} />
      <DateField label="Built on" {...form.field("builtOn")} />
    </>
  );
}

export function MoreDetails({ form }: { form: SetForm }): ReactElement {
  const [opened, setOpened] = useState(false);
  const open = opened || CHECKED_HERE.some((name) => form.field(name).error);
  return (
    <>
      <Row
        label="More details"
        hint="Photo, location, tags and build dates"
        trailing={<Icon name={open ? "chevron-up" : "chevron-down"} tone="secondary" />}
        onPress={() => setOpened(!open)}
      />
      {open && <Details form={form} />}
    </>
  );
}
