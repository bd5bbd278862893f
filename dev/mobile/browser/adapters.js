import AsyncStorage from "@react-native-async-storage/async-storage";
import { Dimensions, Linking, TextInput } from "react-native";
import { buildConfiguration } from "../configuration";
import { createTestSignIn } from "../testSignIn";
import { BarcodeCamera } from "./BarcodeCamera";
import { MapCanvas } from "./MapCanvas";
import { photosStandIn } from "./photos";

/** 40 m from the first store of the demo data, in Milan. */
const POSITION = { lat: 45.4715, lng: 9.2062 };
const TOKEN_KEY = "cartellino.session-token";

/** Defines what the app and its libraries call and react-native-web lacks. */
function completeReactNative({ fontScale = 1 }) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale: Number(fontScale) });
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  Linking.openSettings = async () => window.alert("A phone opens its system settings here.");
}

/** Removes what a browser does and a phone does not. */
function disableBrowserBehavior() {
  // Focusing a field of a sheet that is still sliding in would scroll the sheet's container.
  const focusElement = HTMLElement.prototype.focus;
  HTMLElement.prototype.focus = function focusWithoutScroll() {
    focusElement.call(this, { preventScroll: Boolean(this.closest("[aria-modal]")) });
  };
  document.head.insertAdjacentHTML(
    "beforeend",
    "<style>input { outline: none } * { scrollbar-width: none }</style>",
  );
}

function createPermissionStandIn(permission) {
  const getPermission = async () => permission ?? "granted";
  return { getPermission, requestPermission: getPermission };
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

/**
 * The page's query can set `camera` and `location` to "blocked", a sign-in `subject`, the `fontScale`
 * that layouts see, and the `api` URL.
 */
export function createAdapters() {
  const options = Object.fromEntries(new URLSearchParams(window.location.search));
  completeReactNative(options);
  disableBrowserBehavior();
  const configuration = buildConfiguration(window.location.hostname);
  return {
    configuration: { ...configuration, apiUrl: options.api ?? configuration.apiUrl },
    device: { platform: "android", name: "Browser preview" },
    camera: { ...createPermissionStandIn(options.camera), BarcodeCamera },
    location: { ...createPermissionStandIn(options.location), watchPosition },
    map: { MapCanvas },
    network: { checkOnline: async () => navigator.onLine, watchOnline },
    photos: photosStandIn,
    signIn: createTestSignIn(options.subject),
    storage: AsyncStorage,
    tokenStorage: {
      readToken: () => AsyncStorage.getItem(TOKEN_KEY),
      writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
  };
}
