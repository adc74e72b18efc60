import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '@/app/hooks';
import type { AppThunk } from '@/app/store';
import { heedRefusal } from '@/features/account/sessionThunks';
import { type Failure, toFailure } from '@/lib/failure';

export interface RequestState<T = unknown> {
  busy: boolean;
  succeeded?: boolean;
  value?: T;
  error?: Failure;
}

export interface Request<Args extends unknown[], T> extends RequestState<T> {
  /** Gives the outcome. A call while one is under way, as from a double tap, does nothing. */
  run: (...args: Args) => Promise<RequestState<T>>;
}

/** Runs a thunk for the user. An ended session opens Sign-in over the screen, which so keeps what was typed. */
export function useRequest<Args extends unknown[], T>(
  thunk: (...args: Args) => AppThunk<Promise<T>>,
): Request<Args, T> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [state, setState] = useState<RequestState<T>>({ busy: false });
  const running = useRef(false);

  const run = useCallback(
    async (...args: Args): Promise<RequestState<T>> => {
      if (running.current) return { busy: true };
      running.current = true;
      setState(({ value }) => ({ busy: true, value }));
      const outcome: RequestState<T> = await dispatch(thunk(...args)).then(
        (value) => ({ busy: false, succeeded: true, value }),
        (error: unknown) => ({ busy: false, error: toFailure(error) }),
      );
      if (outcome.error) await dispatch(heedRefusal(outcome.error));
      running.current = false;
      setState(({ value }) => ({ value, ...outcome }));
      if (outcome.error?.code === 'sign_in_required' && navigation.isFocused()) navigation.navigate('SignIn');
      return outcome;
    },
    [dispatch, navigation, thunk],
  );

  return { ...state, run };
}

/** A request that runs by itself each time that `ready` turns true. */
export function useLoad<T>(thunk: () => AppThunk<Promise<T>>, ready: boolean): Request<[], T> {
  const request = useRequest(thunk);
  const { run } = request;
  useEffect(() => {
    if (ready) void run();
  }, [ready, run]);
  return request;
}
