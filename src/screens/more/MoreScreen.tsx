import { Screen } from '../../ui/Screen';

export function MoreScreen() {
  return <Screen title="More">{null}</Screen>;
}
