import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createDeviceAdapters } from "@/adapters/deviceAdapters";

const adapters = createDeviceAdapters({
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ""),
  contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  clientIds: {
    apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
    google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  },
});

registerRootComponent(() => <App adapters={adapters} />);
