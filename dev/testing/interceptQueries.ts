import type { Services } from '@/lib/services/Services';

/** Calls `onQuery` before each SQL query of the app. If it throws, the query fails. */
export function interceptQueries(services: Services, onQuery: (source: string) => void): Services {
  return {
    ...services,
    openConnection: async (fileName) => {
      const connection = await services.openConnection(fileName);
      return {
        ...connection,
        getAllAsync: async (source, parameters) => {
          onQuery(source);
          return connection.getAllAsync(source, parameters);
        },
      };
    },
  };
}
