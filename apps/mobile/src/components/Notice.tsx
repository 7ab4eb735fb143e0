import { blend, palette, type Tone } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Springy } from "./Springy";
import { Txt } from "./Txt";

interface Props {
  text: string;
  title?: string;
  /** Any but `info` also tints the card. */
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
  children?: ReactNode;
}

export function Notice({
  text,
  title,
  tone = "info",
  icon,
  onPress,
  children,
}: Props): ReactElement {
  const tinted = tone !== "info" && {
    backgroundColor: blend(palette[tone], palette.canvas, 0.12),
    borderColor: blend(palette[tone], palette.canvas, 0.4),
  };
  const card = (
    <Card role={tone === "danger" ? "alert" : undefined} style={tinted}>
      <View style={layout.wideRow}>
        <Icon
          name={icon ?? (tinted ? "alert-circle-outline" : "information-circle-outline")}
          size={22}
          tone={tone}
        />
        <View style={layout.fill}>
          {title ? <Txt kind="strong">{title}</Txt> : null}
          <Txt kind={title ? "note" : "body"} tone={title ? "secondary" : "text"}>
            {text}
          </Txt>
        </View>
        {onPress && <Icon name="chevron-forward" tone="secondary" />}
      </View>
      {children}
    </Card>
  );
  return onPress ? <Springy onPress={onPress}>{card}</Springy> : card;
}

export function OfflineNotice({ text }: { text: string }): ReactElement {
  return <Notice icon="cloud-offline-outline" title="You're offline" text={text} />;
}
