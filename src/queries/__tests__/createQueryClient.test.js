import { QueryObserver } from '@tanstack/react-query';
import { createResponseError } from '../../services/ApiError';
import { hideToast, useToastStore } from '../../store/toastStore';
import { createQueryClient } from '../createQueryClient';

const queryFn = jest.fn();
let observer;

function failRefresh() {
  queryFn.mockRejectedValueOnce(createResponseError(503));
  return observer.refetch();
}

beforeEach(() => {
  observer = new QueryObserver(createQueryClient(), {
    queryKey: ['roster'],
    queryFn,
    initialData: 'cached rows',
  });
  observer.subscribe(() => {});
});

afterEach(() => observer.destroy());

it('does not report a repeated refresh failure', async () => {
  await failRefresh();
  hideToast();

  await failRefresh();

  expect(useToastStore.getState().toast).toBeNull();
});

it('reports a refresh failure that follows a success', async () => {
  await failRefresh();
  hideToast();
  queryFn.mockResolvedValueOnce('new rows');
  await observer.refetch();

  await failRefresh();

  expect(useToastStore.getState().toast.action.label).toBe('Retry');
});
