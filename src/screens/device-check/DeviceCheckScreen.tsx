import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckResult } from '../../conformance/run';
import { sharer } from '../../platform/share';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { deviceInfo } from '../more/about';
import { Group, Row } from '../more/Rows';
import type { ScreenProps } from '../routes';

const verdictOf = ({ hasPassed, durationMs }: CheckResult) =>
  `${hasPassed ? 'PASS' : 'FAIL'}, ${durationMs} ms`;

export function DeviceCheckScreen({ navigation }: ScreenProps<'DeviceCheck'>) {
  const { t } = useTranslation();
  const [results, setResults] = useState<CheckResult[]>([]);
  const [isRunning, setIsRunning] = useState(false);

  async function run() {
    setResults([]);
    setIsRunning(true);
    const { runChecks } = await import('../../conformance/run');
    await runChecks((result) => setResults((earlier) => [...earlier, result]));
    setIsRunning(false);
  }

  function share() {
    const lines = results.map((result) => `${result.name}: ${verdictOf(result)}. ${result.detail}`);
    void sharer.composeMessage({
      address: null,
      subject: t('more.deviceCheck'),
      body: [deviceInfo(), ...lines].join('\n'),
    });
  }

  const footer = (
    <>
      <Button
        testID="run-checks"
        variant="solid"
        label={t('deviceCheck.run')}
        disabled={isRunning}
        onPress={run}
      />
      <Button
        testID="share-report"
        label={t('deviceCheck.share')}
        disabled={isRunning || results.length === 0}
        onPress={share}
      />
    </>
  );
  return (
    <Screen title={t('more.deviceCheck')} onBack={navigation.goBack} footer={footer}>
      <Group>
        {results.map((result) => (
          <Row
            key={result.name}
            testID="check"
            icon={result.hasPassed ? CircleCheck : CircleX}
            label={result.name}
            value={verdictOf(result)}
            detail={result.detail}
          />
        ))}
      </Group>
    </Screen>
  );
}
