import { useQueryClient } from '@tanstack/react-query';

/** Wraps a write so that it resolves only once the queries on `subject` show its result. */
export function useWrite(write, subject) {
  const client = useQueryClient();
  return async (...args) => {
    const result = await write(...args);
    await client.invalidateQueries({ queryKey: [subject] });
    return result;
  };
}
