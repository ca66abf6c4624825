import { Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';

export function NotFoundScreen() {
  return (
    <Screen title="Page not found">
      <Empty
        icon="link-off"
        title="There is nothing at this address"
        text="Check the link, or go back to your dashboards."
      />
    </Screen>
  );
}
