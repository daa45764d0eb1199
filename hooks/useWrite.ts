import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isUnconfirmed } from '../services/api/ApiError';
import {
  invalidateChangedQueries,
  type Topic,
} from '../services/cache/invalidation';

export type Write<Result, Input = void> = UseMutationResult<
  Result,
  Error,
  Input
>;

interface WriteOptions<Result, Input> {
  /** The data to fetch again afterwards. */
  topic: Topic;
  send(input: Input): Promise<Result>;
  /** After a request without an answer, fetches its result; undefined when it shows no effect. */
  findResult?(input: Input): Promise<Result | undefined>;
  /** Puts the result into the cache, so that the screen shows it before the refetch ends. */
  onSuccess?(result: Result, input: Input): void;
}

/** A write that needs the server's answer. Writes that work offline use the session's `writeQueue`. */
export function useWrite<Result, Input = void>({
  topic,
  send,
  findResult,
  onSuccess,
}: WriteOptions<Result, Input>): Write<Result, Input> {
  const queryClient = useQueryClient();

  async function sendAndConfirm(input: Input): Promise<Result> {
    try {
      return await send(input);
    } catch (error) {
      const result = isUnconfirmed(error)
        ? await findResult?.(input).catch(() => undefined)
        : undefined;
      if (result === undefined) {
        throw error;
      }
      return result;
    }
  }

  return useMutation({
    mutationFn: sendAndConfirm,
    onSuccess,
    onSettled: () => {
      invalidateChangedQueries(queryClient, [{ topic }]);
    },
  });
}
