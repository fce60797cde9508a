import { Screen } from '../../ui/Screen';

export function RecordScreen() {
  return <Screen title="Record">{null}</Screen>;
}
