import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';

// The replica tracks connectivity and retries itself.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry: false}},
  });

const QueryProvider = ({children}) => {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
};

export default QueryProvider;
