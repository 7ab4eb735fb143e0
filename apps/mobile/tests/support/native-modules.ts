/** Stands in for the native halves of libraries, where jest-expo does not. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import FormData from "react-native/Libraries/Network/FormData";
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";

// A phone has React Native's, where Jest has Node's or none.
Object.assign(globalThis, { FormData, XMLHttpRequest });

const mockKeychain = new Map();

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, secret) => void mockKeychain.set(key, secret),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: { scheme: "studshelf", extra: { apiUrl: "https://api.studshelf.test" } },
  },
}));

jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
    randomUUID,
  };
});

jest.mock("expo-camera", () => ({
  CameraView: class extends require("react").Component {
    render = () => null;
  },
  useCameraPermissions: jest.fn(),
}));
jest.mock("expo-document-picker");
jest.mock("expo-image-manipulator", () => require("./image-manipulator"));
jest.mock("expo-image-picker");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-web-browser");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

// FlashList's own jestSetup names an export that its version 2.0.2 lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measuring(844),
    measureFirstChildLayout: measuring(844),
    measureItemLayout: measuring(76),
  };
});

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});
