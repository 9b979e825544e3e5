import {focusManager, QueryClient} from '@tanstack/react-query';
import {MINUTE_MS} from '../constants/time';

const mayPass = error => error.status === 0 || error.status >= 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The backend's revision says when anything changes, so this is only a safety net.
      staleTime: 5 * MINUTE_MS,
      // Whether the backend answers is what counts, not what the phone thinks of its network.
      networkMode: 'always',
      // Not in the background, where a second try would wait until the fan came back.
      retry: (failures, error) => failures < 1 && mayPass(error) && focusManager.isFocused(),
    },
    mutations: {networkMode: 'always'},
  },
});
