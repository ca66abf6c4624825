import { skipToken, useQuery } from '@tanstack/react-query';
import { useOnline, useServices } from '../../contexts/services';
import { Body, Detail } from '../../Elements';
import type { PaidPlan } from '../../model/plans';

/** What the store asks for a plan. Nothing while it is being asked, or if there is no store. */
export function PriceTag({ plan }: { plan: PaidPlan }) {
  const { billing } = useServices();
  const { data, isPending } = useQuery({
    queryKey: ['prices'],
    queryFn: billing ? () => billing.getPrices() : skipToken,
    enabled: useOnline(),
  });
  const price = data?.[plan];
  if (!price) {
    return !isPending && <Detail>Price shown at checkout</Detail>;
  }
  return (
    <Detail>
      <Body $bold>{price.amount}</Body> a {price.period}
    </Detail>
  );
}
