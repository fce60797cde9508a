import { Screen } from '../../ui/Screen';

export function LicencesScreen() {
  return <Screen title="Licences">{null}</Screen>;
}
