import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/contexts/ServicesContext";

/**
 * Returns `requireSignIn(reason, action)`. It runs `action` at once for a signed-in user. A guest goes
 * to Sign-in, and `action` runs when they come back signed in.
 */
export function useRequireSignIn() {
  const { session } = useServices();
  const navigation = useNavigation();

  return function requireSignIn(reason, action) {
    if (session.store.getState().user) return action?.();
    const unsubscribe = navigation.addListener("focus", () => {
      unsubscribe();
      if (session.store.getState().user) action?.();
    });
    navigation.navigate("SignIn", { reason });
  };
}
