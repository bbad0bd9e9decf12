import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { getAvailability, setAvailability } from '../services/availabilityService';
import { listDates } from '../utils/dates';

const availabilityKeys = { calendar: ['availability'] };

export function useAvailability() {
  return useApiQuery({ queryKey: availabilityKeys.calendar, queryFn: getAvailability });
}

/** `mutate({ firstDate, lastDate, state })` marks a range; a null state clears it. */
export function useSetAvailability(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ firstDate, lastDate, state }) =>
      setAvailability(listDates(firstDate, lastDate).map((date) => ({ date, state }))),
    updateCache: (calendar) => queryClient.setQueryData(availabilityKeys.calendar, calendar),
    ...options,
  });
}
