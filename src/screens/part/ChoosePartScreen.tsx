import { Screen } from '../../ui/Screen';

export function ChoosePartScreen() {
  return <Screen title="ChoosePart">{null}</Screen>;
}
