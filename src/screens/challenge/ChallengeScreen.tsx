import { Screen } from '../../ui/Screen';

export function ChallengeScreen() {
  return <Screen title="Challenge">{null}</Screen>;
}
