import { Screen } from '../../ui/Screen';

export function VideoResultScreen() {
  return <Screen title="VideoResult">{null}</Screen>;
}
