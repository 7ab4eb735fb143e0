import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface CaughtMail {
  to: string;
  text: string;
}

export interface MailCatcher {
  url: string;
  caught: CaughtMail[];
  /** The code in the latest mail to this address. */
  codeFor(address: string): string;
  close(): Promise<void>;
}

export async function startMailCatcher(
  onMail?: (mail: CaughtMail) => void,
  port = 0,
): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const { text = "" } = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) {
        caught.push({ to: address, text });
        onMail?.({ to: address, text });
      }
      done();
    },
  });
  const socket = server.listen(port, "127.0.0.1");
  await once(socket, "listening");

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    caught,
    codeFor(address) {
      const code = caught.findLast((mail) => mail.to === address)?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${address}`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
