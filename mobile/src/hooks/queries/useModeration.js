import { keepPreviousData, useMutation } from "@tanstack/react-query";
import {
  createFlag,
  fetchMergeCandidates,
  fetchModerationQueue,
  moderateTarget,
} from "@/api/moderation";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { TRANSIENT_QUERY, useApiQuery, usePagedQuery } from "@/hooks/queries/useApiQuery";
import { useFeedback } from "@/hooks/state/useFeedback";

export function useCreateFlag() {
  const { httpClient } = useServices();
  return useMutation({ mutationFn: (input) => createFlag(httpClient, input) });
}

/** @param {"open" | "hidden"} state */
export function useModerationQueue(state) {
  return usePagedQuery(
    queryKeys.moderationQueue(state),
    (httpClient, cursor, signal) => fetchModerationQueue(httpClient, { state, cursor }, signal),
    { ...TRANSIENT_QUERY, staleTime: 0 },
  );
}

export function useMergeCandidates(flagId, text) {
  return useApiQuery(
    queryKeys.mergeCandidates(flagId, text),
    (httpClient, signal) => fetchMergeCandidates(httpClient, { flagId, text }, signal),
    { ...TRANSIENT_QUERY, placeholderData: keepPreviousData },
  );
}

export function useModerateTarget() {
  const { httpClient, queryClient } = useServices();
  const { t } = useLocale();
  const { showSnackbar, showError } = useFeedback();
  return useMutation({
    mutationFn: (decision) => moderateTarget(httpClient, decision),
    onSuccess: (_result, { action }) => showSnackbar(t(`moderation.done.${action}`)),
    onError: showError,
    // A decision can change any list of products, stores or prices.
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
}
