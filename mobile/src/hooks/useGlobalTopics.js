import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useIsSignedIn } from "@/hooks/state/useSession";

/** Subscribes to the live topics that concern every screen. */
export function useGlobalTopics() {
  const { live } = useServices();
  const isSignedIn = useIsSignedIn();
  useEffect(() => live.subscribe("stores"), [live]);
  useEffect(() => (isSignedIn ? live.subscribe("account") : undefined), [live, isSignedIn]);
}
