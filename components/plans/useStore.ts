import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { outranks, PLAN_NAMES, type PaidPlan } from '../../model/plans';
import { messageOf, Refusal } from '../../model/Refusal';
import { useSignedIn } from '../account/useSignedIn';

type Order = PaidPlan | 'restore';

/** Buys or restores, one order at a time. A guest signs in first. */
export function useStore() {
  const { session, notices } = useServices();
  const { account, purchases } = session;
  const signedIn = useSignedIn();
  const plan = () => account.get()?.plan ?? 'free';

  async function fulfil(order: Order) {
    if (order !== 'restore') {
      // The account that a guest signs in to may have the plan already.
      return !outranks(order, plan()) || purchases.buy(order);
    }
    if (await purchases.restore()) {
      return true;
    }
    throw new Refusal('The store has no purchase to restore.');
  }

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: fulfil,
    onSuccess: done =>
      notices.post({
        text: done ? `You're on ${PLAN_NAMES[plan()]}` : 'Purchase cancelled',
      }),
  });

  return (order: Order) => ({
    failure: variables === order ? error && messageOf(error) : null,
    busy: isPending && variables === order,
    disabled: isPending && variables !== order,
    onPress: () => signedIn(() => mutate(order)),
  });
}
