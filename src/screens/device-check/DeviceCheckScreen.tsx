import { Screen } from '../../ui/Screen';

export function DeviceCheckScreen() {
  return <Screen title="DeviceCheck">{null}</Screen>;
}
