import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ask } from '../../ui/dialog';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { Group, Row } from './Rows';

interface Licence {
  name: string;
  licence: string;
  source: string;
  text: string;
}

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation();
  const [licences, setLicences] = useState<Licence[]>([]);
  useEffect(() => void import('./licences.json').then((list) => setLicences(list.default)), []);
  const show = ({ name, licence, source, text }: Licence) =>
    ask({
      title: name,
      message: [licence, source, text].join('\n\n'),
      choices: [],
      dismissLabel: t('common.close'),
    });
  return (
    <Screen title={t('more.licences')} onBack={navigation.goBack}>
      <Group>
        {licences.map((entry) => (
          <Row
            key={entry.name}
            label={entry.name}
            detail={entry.licence}
            onPress={() => void show(entry)}
          />
        ))}
      </Group>
    </Screen>
  );
}
