import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { phraseOf, type Phrase } from '../../challenge/attempt';
import { Button } from '../../ui/Button';
import { RecordButton } from '../../ui/RecordButton';
import { Text } from '../../ui/Text';
import { layout } from './layout';
import { RecordingStage } from './RecordingStage';
import { useClipRecorder } from './useClipRecorder';

const PROMPTS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'] as const;
const MAX_PHRASE_MS = 20_000;

interface Props {
  hint: string;
  onPhrase(phrase: Phrase): void;
  children?: ReactNode;
}

export function PhraseRecorder({ hint, onPhrase, children }: Props) {
  const { t } = useTranslation();
  const [promptIndex, setPromptIndex] = useState(() => Math.floor(Math.random() * PROMPTS.length));
  const recorder = useClipRecorder(MAX_PHRASE_MS, async (clip) => onPhrase(await phraseOf(clip)));
  const prompt = (
    <Text testID="prompt" variant="title" centered>
      {t(`challenge.prompts.${PROMPTS[promptIndex % PROMPTS.length]}`)}
    </Text>
  );
  if (recorder.phase) return <RecordingStage recorder={recorder}>{prompt}</RecordingStage>;
  return (
    <>
      <Text muted centered>
        {hint}
      </Text>
      {recorder.notice}
      <View style={layout.middle}>
        <Text variant="label" muted centered>
          {t('challenge.tryPhrase')}
        </Text>
        {prompt}
        <View style={layout.row}>
          <Button
            size="small"
            icon={Shuffle}
            label={t('challenge.anotherPhrase')}
            onPress={() => setPromptIndex(promptIndex + 1)}
          />
        </View>
      </View>
      <RecordButton
        testID="challenge-record"
        label={t('challenge.recordPhrase')}
        isRecording={false}
        onPress={recorder.start}
      />
      <Text variant="caption" muted centered>
        {t('challenge.recordPhrase')}
      </Text>
      {children}
    </>
  );
}
