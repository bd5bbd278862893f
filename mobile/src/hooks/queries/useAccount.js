import { useMutation } from "@tanstack/react-query";
import {
  deleteAccount,
  fetchDevices,
  fetchProfile,
  signIn,
  signOutDevice,
  updateNickname,
} from "@/api/account";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { useApiQuery } from "@/hooks/queries/useApiQuery";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useIsSignedIn, useSession } from "@/hooks/state/useSession";

/** Returns the signed-in user, or null for a guest. */
export function useProfile() {
  const { user } = useSession();
  const query = useApiQuery(queryKeys.accountResource("profile"), fetchProfile, {
    enabled: Boolean(user),
    staleTime: 0,
  });
  return user && (query.data ?? user);
}

export function useDevices() {
  return useApiQuery(queryKeys.accountResource("devices"), fetchDevices, {
    enabled: useIsSignedIn(),
  });
}

/** The mutation resolves to false when the user cancels at the provider. */
export function useSignIn() {
  const { adapters, httpClient, session } = useServices();
  return useMutation({
    async mutationFn(provider) {
      const credentials = await adapters.signIn.requestIdToken(provider);
      if (!credentials) return false;
      const device = { id: session.deviceId, ...adapters.device };
      await session.startSession(await signIn(httpClient, { provider, ...credentials, device }));
      return true;
    },
  });
}

export function useSignOut() {
  const { httpClient, session } = useServices();
  // Offline, the phone still deletes its token. The device stays listed until another one removes it.
  const revokeAccess = () => signOutDevice(httpClient, session.deviceId).catch(() => {});
  return useMutation({
    mutationFn: () => session.endSession(revokeAccess),
    onError: useFeedback().showError,
  });
}

export function useDeleteAccount() {
  const { httpClient, session } = useServices();
  const { t } = useLocale();
  const { showSnackbar, showError } = useFeedback();
  return useMutation({
    mutationFn: () => session.endSession(() => deleteAccount(httpClient)),
    onSuccess: () => showSnackbar(t("profile.deleted")),
    onError: showError,
  });
}

export function useUpdateNickname() {
  const { httpClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (nickname) => updateNickname(httpClient, nickname),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.accountResource("profile"), user),
  });
}

export function useSignOutDevice() {
  const { httpClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (deviceId) => signOutDevice(httpClient, deviceId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.accountResource("devices") }),
    onError: useFeedback().showError,
  });
}
