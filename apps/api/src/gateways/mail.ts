import { CODE_MINUTES } from "@studshelf/core";
import { createTransport } from "nodemailer";

interface CodeMessage {
  to: string;
  code: string;
  /** No reply may tell this, so the message does. */
  hasAccount: boolean;
}

export interface CodeSender {
  send(message: CodeMessage): Promise<void>;
}

/** Short enough that the user hears of a dead mail server before the app gives up. */
const PATIENCE_MS = 6000;

function mailText({ code, hasAccount }: CodeMessage): string {
  const use = hasAccount
    ? "This address has a Studshelf account. Use the code to sign in or to reset your password."
    : "This address has no Studshelf account yet. Use the code to create one.";
  return [
    `Your code is ${code}.`,
    `${use} It works once, within ${CODE_MINUTES} minutes.`,
    "If you did not ask for it, you can ignore this message.",
  ].join("\n\n");
}

export function smtpSender(url: string, from: string): CodeSender {
  const address = new URL(url);
  for (const wait of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!address.searchParams.has(wait)) address.searchParams.set(wait, String(PATIENCE_MS));
  }
  const transport = createTransport(address.href, { from });
  return {
    async send(message) {
      await transport.sendMail({
        to: { name: "", address: message.to },
        subject: "Your Studshelf code",
        text: mailText(message),
      });
    },
  };
}
