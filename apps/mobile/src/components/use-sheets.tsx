import { View } from "react-native";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { useOpenSheet } from "./SheetHost";
import { TextPrompt, type TextQuestion } from "./TextPrompt";
import { Txt } from "./Txt";

export interface Option<Value> {
  value: Value;
  label: string;
  note?: string;
  icon?: IconName;
}

interface Question<Value> {
  title: string;
  text: string;
  answers: ({ value: Value } & Pick<ButtonProps, "label" | "look">)[];
}

/** Each resolves with nothing, or false, when the user dismisses the sheet. */
interface Sheets {
  ask<const Value>(question: Question<Value>): Promise<Value | undefined>;
  /** Asks before something that destroys. */
  confirm(question: { title: string; text: string; yes: string; no?: string }): Promise<boolean>;
  choose<const Value>(
    title: string,
    options: Option<Value>[],
    chosenLabel?: string,
  ): Promise<Value | undefined>;
  prompt<Value>(title: string, question: TextQuestion<Value>): Promise<Value | undefined>;
}

export function useSheets(): Sheets {
  const open = useOpenSheet();

  const ask: Sheets["ask"] = <Value,>({ title, text, answers }: Question<Value>) =>
    open<Value>(title, (answer) => (
      <>
        <Txt tone="secondary">{text}</Txt>
        {answers.map(({ value, ...button }) => (
          <Button key={button.label} {...button} onPress={() => answer(value)} />
        ))}
      </>
    ));

  return {
    ask,
    confirm: ({ yes, no = "Cancel", ...question }) =>
      ask({
        ...question,
        answers: [
          { value: true, label: yes, look: "danger" },
          { value: false, label: no },
        ],
      }).then(Boolean),
    choose: <Value,>(title: string, options: Option<Value>[], chosenLabel?: string) =>
      open<Value>(title, (answer) => (
        <View>
          {options.map(({ value, label, note, icon }) => (
            <Row
              key={label}
              label={label}
              value={note}
              icon={icon}
              trailing={label === chosenLabel && <Icon name="checkmark" tone="accent" />}
              onPress={() => answer(value)}
            />
          ))}
        </View>
      )),
    prompt: <Value,>(title: string, question: TextQuestion<Value>) =>
      open<Value>(title, (answer) => <TextPrompt {...question} onDone={answer} />),
  };
}
