import { Screen } from '../../ui/Screen';

export function LanguageScreen() {
  return <Screen title="Language">{null}</Screen>;
}
