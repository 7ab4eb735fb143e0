import { buildWebApp } from "../../dev/testing/web-app";

export default async function build() {
  if (!process.env.REUSE_BUILD) await buildWebApp();
}
