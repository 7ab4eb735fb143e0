import { STATUS_LABELS } from "@studshelf/core";
import type { ImportPlan } from "@studshelf/transfer";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { RowCard } from "@/components/Card";
import { CurrencyField } from "@/components/fields/CurrencyField";
import type { PickerFieldProps } from "@/components/fields/PickerField";
import { layout } from "@/components/layout";
import { Row } from "@/components/Row";
import { Toggle } from "@/components/Toggle";
import { useSheets } from "@/components/use-sheets";
import { countOf } from "@/format";
import { BrandField } from "../sets/BrandField";
import { STATUS_OPTIONS } from "../sets/status";
import type { Review } from "./review";

const BRANDS_AT_A_TIME = 8;

interface Props {
  review: Review;
  plan: ImportPlan;
}

/** Makes a picker look like the other rows of the card. */
function asRow(label: string, hint: string): Pick<PickerFieldProps, "label" | "trigger"> {
  return {
    label,
    trigger: (chosen, open) => (
      <View style={layout.fill}>
        <Row label={label} hint={hint} value={chosen} onPress={open} />
      </View>
    ),
  };
}

function LeftOutColumns({ review, plan: { leftOutColumns } }: Props): ReactElement {
  const { mapping } = review.choices;
  const areKept = leftOutColumns.length === 0;
  const isMeant = (column: number): boolean =>
    areKept ? mapping[column] === "extraNote" : leftOutColumns.includes(column);
  const titles = review.sheet.columns
    .filter((_, column) => isMeant(column))
    .map(({ title }) => title);
  const newRole = areKept ? null : "extraNote";
  return (
    <Toggle
      label="Add left-out columns to the notes"
      hint={titles.join(", ")}
      value={areKept}
      onChange={() =>
        review.choose({
          mapping: mapping.map((role, column) => (isMeant(column) ? newRole : role)),
        })
      }
    />
  );
}

/** The choices that matter for this sheet. Those that no row depends on are not shown. */
export function Choices({ review, plan }: Props): ReactElement {
  const sheets = useSheets();
  const [brandsShown, setBrandsShown] = useState(BRANDS_AT_A_TIME);
  const { sheet, choices, choose } = review;
  const { defaulted, unknownBrands } = plan;
  const hasSpareColumns = plan.leftOutColumns.length > 0 || choices.mapping.includes("extraNote");

  async function chooseStatus(): Promise<void> {
    const status = await sheets.choose("Status", STATUS_OPTIONS, STATUS_LABELS[choices.status]);
    if (status) choose({ status });
  }

  return (
    <RowCard>
      {defaulted.brand > 0 && !sheet.layout?.brandId && (
        <BrandField
          {...asRow("Brand", `For ${countOf(defaulted.brand, "row")} without one`)}
          value={choices.brandId ?? ""}
          onChange={(brandId) => choose({ brandId })}
        />
      )}
      {unknownBrands.slice(0, brandsShown).map(({ key, name, rows, matchId }) => (
        <BrandField
          key={key}
          {...asRow(name, `Unknown brand in ${countOf(rows, "row")}`)}
          none="Skip"
          value={matchId ?? ""}
          onChange={(brandId) =>
            choose({ brandMatches: new Map(choices.brandMatches).set(key, brandId) })
          }
        />
      ))}
      {unknownBrands.length > brandsShown && (
        <Row
          label={countOf(unknownBrands.length - brandsShown, "more unknown brand")}
          tone="accent"
          onPress={() => setBrandsShown(brandsShown + BRANDS_AT_A_TIME)}
        />
      )}
      {defaulted.status > 0 && (
        <Row
          label="Status"
          hint={`For ${countOf(defaulted.status, "row")} without one`}
          value={STATUS_LABELS[choices.status]}
          onPress={chooseStatus}
        />
      )}
      {defaulted.currency > 0 && (
        <CurrencyField
          {...asRow("Currency", `For ${countOf(defaulted.currency, "price")} without a code`)}
          value={choices.currency}
          onChange={(currency) => choose({ currency })}
        />
      )}
      {hasSpareColumns && <LeftOutColumns review={review} plan={plan} />}
    </RowCard>
  );
}
