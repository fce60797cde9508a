import { Screen } from '../../ui/Screen';

export function PartyScreen() {
  return <Screen title="Party">{null}</Screen>;
}
