import { Screen } from '../../ui/Screen';

export function ResultScreen() {
  return <Screen title="Result">{null}</Screen>;
}
