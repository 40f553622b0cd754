import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useTokenStore, useUserStore } from '../store/session';

/** Invalidate this key after anything that changes the user's roles. */
export const ME_QUERY_KEY = ['me'];

function storeUser(user) {
  if (user.id === useUserStore.getState().user?.id) useUserStore.setState({ user });
}

/** Keeps the stored user equal to the server's. */
export function useUserRefresh() {
  const { api } = useServices();
  const hasToken = useTokenStore((state) => state.token !== null);
  const { data } = useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: () => api.get('/me'),
    enabled: hasToken,
  });
  useEffect(() => {
    if (data) storeUser(data.user);
  }, [data]);
}

export function useUpdateUserMutation() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    async onSuccess(data) {
      await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY, exact: true });
      queryClient.setQueryData(ME_QUERY_KEY, data);
      storeUser(data.user);
    },
  });
}

export function useDeletionPreviewQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => api.get('/me/deletion-preview'),
    // A refund depends on the time, so an earlier result is never shown.
    gcTime: 0,
  });
}
