import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackHandler, Dimensions, Linking, TextInput } from "react-native";
import { buildConfiguration } from "../configuration";
import { createTestSignIn } from "../testSignIn";
import { BarcodeCamera, FailingCamera } from "./BarcodeCamera";
import { MapCanvas } from "./MapCanvas";
import { photosStandIn } from "./photos";

/** 40 m from the first store of the demo data, in Milan. */
const POSITION = { lat: 45.4715, lng: 9.2062 };
const TOKEN_KEY = "cartellino.session-token";
// The last rule keeps the browser from scrolling a sheet to a field that is still sliding in.
const PHONE_STYLE = `<style>
  input { outline: none }
  * { scrollbar-width: none }
  [aria-modal] > div { overflow: clip !important }
</style>`;

/** Defines what the app and its libraries call and react-native-web lacks. */
function completeReactNative({ fontScale = 1 }) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale: Number(fontScale) });
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  BackHandler.addEventListener = () => ({ remove() {} });
  Linking.openSettings = async () => window.alert("A phone opens its system settings here.");
}

function createPermissionStandIn(permission) {
  const getPermission = async () => permission ?? "granted";
  return { getPermission, requestPermission: getPermission };
}

function createCameraStandIn(state) {
  if (state === "failing") return { ...createPermissionStandIn(), BarcodeCamera: FailingCamera };
  return { ...createPermissionStandIn(state), BarcodeCamera };
}

function watchOnline(onChange) {
  const listeners = new AbortController();
  for (const eventName of ["online", "offline"]) {
    window.addEventListener(eventName, () => onChange(navigator.onLine), {
      signal: listeners.signal,
    });
  }
  return () => listeners.abort();
}

function watchPosition(onPosition) {
  onPosition(POSITION);
  return () => {};
}

/** The page's query sets the options that docs/development.md lists. */
export function createAdapters() {
  const options = Object.fromEntries(new URLSearchParams(window.location.search));
  completeReactNative(options);
  document.head.insertAdjacentHTML("beforeend", PHONE_STYLE);
  const configuration = buildConfiguration(window.location.hostname);
  return {
    configuration: { ...configuration, apiUrl: options.api ?? configuration.apiUrl },
    device: { platform: "android", name: "Browser preview" },
    camera: createCameraStandIn(options.camera),
    location: { ...createPermissionStandIn(options.location), watchPosition },
    map: { MapCanvas },
    network: { checkOnline: async () => navigator.onLine, watchOnline },
    photos: photosStandIn,
    signIn: createTestSignIn({
      subject: options.subject,
      isCancelled: options.signIn === "cancelled",
    }),
    storage: AsyncStorage,
    tokenStorage: {
      readToken: () => AsyncStorage.getItem(TOKEN_KEY),
      writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
  };
}
