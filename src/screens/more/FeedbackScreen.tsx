import { Screen } from '../../ui/Screen';

export function FeedbackScreen() {
  return <Screen title="Feedback">{null}</Screen>;
}
