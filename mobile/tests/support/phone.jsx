import { randomUUID } from "node:crypto";
import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/App";
import { cameraAdapter } from "@/adapters/camera";
import { createMapAdapter } from "@/adapters/map";
import { createOutbox } from "@/outbox/outbox";
import { createSession } from "@/services/session";

export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createPermissionStub(permission) {
  return { getPermission: async () => permission, requestPermission: async () => permission };
}

function createAdapters(state) {
  return {
    configuration: { apiUrl: state.apiUrl, contactEmail: "ciao@cartellino.example" },
    device: { platform: Platform.OS, name: "Test phone" },
    camera: {
      ...createPermissionStub(state.cameraPermission),
      BarcodeCamera: cameraAdapter.BarcodeCamera,
    },
    location: {
      ...createPermissionStub(state.position ? "granted" : "blocked"),
      watchPosition(onPosition) {
        onPosition(state.position);
        return () => {};
      },
    },
    map: createMapAdapter("google"),
    network: {
      checkOnline: async () => state.isOnline,
      watchOnline(onChange) {
        state.onNetworkChange = onChange;
        return () => {};
      },
    },
    photos: { pickPhoto: jest.fn(), recoverPhoto: jest.fn() },
    signIn: {
      providers: ["google"],
      requestIdToken: jest.fn(async () => ({ idToken: state.subject, nonce: "test" })),
    },
    storage: createMemoryStorage(),
    tokenStorage: {
      readToken: async () => state.token,
      writeToken: async (token) => Object.assign(state, { token }),
      deleteToken: async () => Object.assign(state, { token: undefined }),
    },
  };
}

/** Renders the whole app on a simulated phone, signed in as `user` if one is given. */
export async function startPhone({ user, position, apiUrl, cameraPermission = "granted" }) {
  const state = {
    position,
    apiUrl,
    cameraPermission,
    isOnline: true,
    subject: user?.subject ?? randomUUID(),
  };
  const adapters = createAdapters(state);
  if (user) {
    const session = await createSession(adapters, createOutbox(adapters.storage));
    await session.startSession({ token: user.token, user: user.user });
  }

  async function renderApp() {
    render(<App adapters={adapters} />);
    await screen.findAllByRole("tab", { includeHiddenElements: true });
  }
  await renderApp();

  return {
    adapters,
    state,
    readStoredText: () => [...adapters.storage.values].join(),
    setOnline(isOnline) {
      state.isOnline = isOnline;
      act(() => state.onNetworkChange(isOnline));
    },
    /** Ends the app and starts it cold, after applying `changes` to the phone's state. */
    async restart(changes) {
      await screen.unmountAsync();
      Object.assign(state, changes);
      await renderApp();
    },
  };
}
