import { SECOND_MS } from '@rehal/domain/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../services/ServicesContext';
import { LESSON_QUERY_ROOTS } from './lessons';
import { useInvalidatingMutation } from './useInvalidatingMutation';

// The server expires a hold, or confirms a delayed payment, without a request from the app.
const UNPAID_POLL_INTERVAL_MS = 5 * SECOND_MS;

function getBookingQueryKey(bookingId) {
  return ['lessons', 'booking', bookingId];
}

export function useBookingQuery(bookingId) {
  const { api } = useServices();
  return useQuery({
    queryKey: getBookingQueryKey(bookingId),
    queryFn: async () => (await api.get(`/bookings/${bookingId}`)).booking,
    refetchInterval: ({ state }) =>
      state.data?.state === 'pending_payment' && UNPAID_POLL_INTERVAL_MS,
  });
}

export function useCreateBookingMutation() {
  const { api, identifiers } = useServices();
  const queryClient = useQueryClient();
  const lastRequestRef = useRef({});

  // Repeating a request whose reply was lost returns the first booking instead of a conflict.
  function getIdempotencyKey(body) {
    const bodyText = JSON.stringify(body);
    if (lastRequestRef.current.bodyText !== bodyText) {
      lastRequestRef.current = { bodyText, key: identifiers.createId() };
    }
    return lastRequestRef.current.key;
  }

  return useMutation({
    async mutationFn(body) {
      const headers = { 'Idempotency-Key': getIdempotencyKey(body) };
      const { booking } = await api.sendRequest({
        method: 'POST',
        path: '/bookings',
        body,
        headers,
      });
      queryClient.setQueryData(getBookingQueryKey(booking.id), booking);
      return booking;
    },
    onSettled() {
      // Not awaited, because checkout needs none of this data. A new label creates a learner.
      for (const root of [...LESSON_QUERY_ROOTS, 'learners']) {
        queryClient.invalidateQueries({ queryKey: [root] });
      }
    },
  });
}

/** Opens `checkoutUrl` when one is given, then asks the server to capture the payment. */
export function usePayBookingMutation(bookingId) {
  const { checkout } = useServices();
  return useInvalidatingMutation(LESSON_QUERY_ROOTS, async (api, checkoutUrl) => {
    if (checkoutUrl) await checkout.openCheckout(checkoutUrl);
    return api.post(`/bookings/${bookingId}/confirm`);
  });
}
