import { QueryClient } from "@tanstack/react-query"

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Socket messages keep the data current, and every new socket refetches it.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: 30_000,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      // Without "always", an offline mutation would wait silently instead of failing.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  })
}
