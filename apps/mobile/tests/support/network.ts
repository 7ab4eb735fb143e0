import { contract } from "@studshelf/core";
import { DeviceEventEmitter, Networking } from "react-native";
import { replies } from "./replies";

function routeName(method, url) {
  return Object.keys(contract).find((name) => {
    const route = contract[name];
    const path = new RegExp(`^${route.path.replace(/:\w+/g, "[^/]+")}$`);
    return route.method === method.toLowerCase() && path.test(new URL(url).pathname);
  });
}

/** Answers where requests leave JavaScript, so that axios runs on React Native's own XHR. */
export function serve() {
  const requests = [];
  const server = {
    isDown: false,
    received: (route) => requests.filter((request) => request.route === route),
  };
  let lastId = 0;

  function answer(id, request) {
    if (server.isDown) return DeviceEventEmitter.emit("didCompleteNetworkResponse", [id, "Down"]);
    requests.push(request);
    const reply = JSON.stringify(replies[request.route](request.body));
    DeviceEventEmitter.emit("didReceiveNetworkResponse", [id, 200, {}]);
    DeviceEventEmitter.emit("didReceiveNetworkData", [id, reply]);
    DeviceEventEmitter.emit("didCompleteNetworkResponse", [id]);
  }

  jest
    .spyOn(Networking, "sendRequest")
    .mockImplementation((method, _name, url, headers, data, _type, _updates, _timeout, onId) => {
      const body = typeof data === "string" ? JSON.parse(data) : data?.getParts();
      onId(++lastId);
      setTimeout(answer, 0, lastId, { route: routeName(method, url), headers, body });
    });
  return server;
}
