import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { App } from "@/App";

// Required conditionally, because importing react-native-maps crashes a browser.
const { createAdapters } =
  Platform.OS === "web" ? require("./browser/adapters") : require("./phoneAdapters");
const adapters = createAdapters();

registerRootComponent(() => <App adapters={adapters} />);
